import {api, defineMutation} from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: defineMutation(build, 'requestCode'),
    verifyCode: defineMutation(build, 'verifyCode'),
    registerAccount: defineMutation(build, 'registerAccount'),
    uploadFacePhoto: defineMutation(build, 'uploadFacePhoto'),

    deleteAccount: defineMutation(build, 'deleteAccount'),
    updateAccount: defineMutation(build, 'updateAccount', ['Account']),
  }),
}).endpoints;
