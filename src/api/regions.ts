import {api, defineQuery} from './api';

export const regionsApi = api.injectEndpoints({
  endpoints: build => ({
    listCities: defineQuery(build, 'listCities'),
    listRegionFeatures: defineQuery(build, 'listRegionFeatures'),
  }),
}).endpoints;
