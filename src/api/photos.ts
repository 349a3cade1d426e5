import {api, defineMutation, defineQuery} from './api';

export const photosApi = api.injectEndpoints({
  endpoints: build => ({
    uploadAttachment: defineMutation(build, 'uploadAttachment'),
    getAttachment: defineQuery(build, 'getAttachment'),
  }),
}).endpoints;
