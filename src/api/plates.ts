import {api, defineMutation, defineQuery} from './api';

export const platesApi = api.injectEndpoints({
  endpoints: build => ({
    listPlateHolds: defineQuery(build, 'listPlateHolds', ['Plates']),
    getPlatePick: defineQuery(build, 'getPlatePick', ['Plates']),
    openPlatePick: defineMutation(build, 'openPlatePick', ['Plates']),
    refreshPlateCandidates: defineMutation(build, 'refreshPlateCandidates', [
      'Plates',
    ]),
    holdPlate: defineMutation(build, 'holdPlate', ['Plates']),
  }),
}).endpoints;
