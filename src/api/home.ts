import {api, defineQuery, TAGS} from './api';

export const homeApi = api.injectEndpoints({
  endpoints: build => ({getHome: defineQuery(build, 'getHome', TAGS)}),
}).endpoints;
