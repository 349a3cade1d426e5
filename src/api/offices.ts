import {api, definePagedQuery, defineQuery} from './api';

export const officesApi = api.injectEndpoints({
  endpoints: build => ({
    /** For a request with `region`, whose offices all fit one page. */
    listLocations: defineQuery(build, 'listLocations'),
    listLocationPages: definePagedQuery(build, 'listLocations'),
    getLocation: defineQuery(build, 'getLocation'),
  }),
}).endpoints;
