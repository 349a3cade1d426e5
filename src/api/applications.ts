import {api, defineMutation, definePagedQuery, defineQuery} from './api';

export const applicationsApi = api.injectEndpoints({
  endpoints: build => ({
    listApplications: definePagedQuery(build, 'listApplications', [
      'Applications',
    ]),
    getApplication: defineQuery(build, 'getApplication', ['Applications']),
    submitApplication: defineMutation(build, 'submitApplication', [
      'Applications',
    ]),
    withdrawApplication: defineMutation(build, 'withdrawApplication', [
      'Applications',
    ]),
  }),
}).endpoints;
