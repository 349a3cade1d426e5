import {api, defineMutation, defineQuery} from './api';

export const licenceApi = api.injectEndpoints({
  endpoints: build => ({
    getLicence: defineQuery(build, 'getLicence', ['Licence']),
    linkLicence: defineMutation(build, 'linkLicence', ['Licence', 'Reminders']),
    unlinkLicence: defineMutation(build, 'unlinkLicence', ['Licence']),
  }),
}).endpoints;
