import {api, defineMutation, definePagedQuery, defineQuery} from './api';

export const violationsApi = api.injectEndpoints({
  endpoints: build => ({
    listViolations: definePagedQuery(build, 'listViolations', [
      'Violations',
      'Vehicles',
    ]),
    getViolation: defineQuery(build, 'getViolation', ['Violations']),
    getEvidencePhoto: defineQuery(build, 'getEvidencePhoto'),
    handleViolation: defineMutation(build, 'handleViolation', [
      'Violations',
      'Licence',
      'Reminders',
    ]),
    startPayment: defineMutation(build, 'startPayment', ['Violations']),
  }),
}).endpoints;
