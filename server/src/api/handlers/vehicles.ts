import {
  linkedVehiclesQuery,
  listUnlinkedPlates,
} from '../../features/vehicles/linkedVehicles';
import {linkVehicle, unlinkVehicle} from '../../features/vehicles/linkVehicle';
import {getVehicleDetail} from '../../features/vehicles/vehicleDetail';
import type {Handlers} from '../handlerTypes';

export const vehicleHandlers = {
  listVehicles: linkedVehiclesQuery,
  listUnlinkedVehicles: async context => ({
    items: await listUnlinkedPlates(context),
    next: null,
  }),
  linkVehicle: (context, {body}) => linkVehicle(context, body),
  getVehicle: (context, {params}) => getVehicleDetail(context, params.id),
  unlinkVehicle: (context, {params}) => unlinkVehicle(context, params.id),
} satisfies Partial<Handlers>;
