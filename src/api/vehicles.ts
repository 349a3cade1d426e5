import {api, defineMutation, defineQuery} from './api';

export const vehiclesApi = api.injectEndpoints({
  endpoints: build => ({
    listVehicles: defineQuery(build, 'listVehicles', ['Vehicles']),
    listUnlinkedVehicles: defineQuery(build, 'listUnlinkedVehicles', [
      'Vehicles',
    ]),
    getVehicle: defineQuery(build, 'getVehicle', ['Violations']),
    linkVehicle: defineMutation(build, 'linkVehicle', ['Vehicles']),
    unlinkVehicle: defineMutation(build, 'unlinkVehicle', ['Vehicles']),
  }),
}).endpoints;
