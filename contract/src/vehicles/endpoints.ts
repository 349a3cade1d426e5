import type {EndpointTable} from '../common/endpoint';
import {createPageSchema, emptySchema, idParamsSchema} from '../common/schemas';
import {
  plateSchema,
  vehicleDetailSchema,
  vehicleLinkSchema,
  vehicleSchema,
} from './schemas';

export const vehicleEndpoints = {
  listVehicles: {
    method: 'get',
    path: '/vehicles',
    summary: 'List the linked vehicles',
    access: 'account',
    response: createPageSchema(vehicleSchema),
  },
  listUnlinkedVehicles: {
    method: 'get',
    path: '/vehicles/unlinked',
    summary: 'List up to one page of unlinked plates registered to the user',
    access: 'verified',
    response: createPageSchema(plateSchema),
  },
  linkVehicle: {
    method: 'post',
    path: '/vehicles',
    summary: 'Link a vehicle that is registered to the user',
    access: 'verified',
    body: vehicleLinkSchema,
    businessWrite: true,
    response: vehicleSchema,
  },
  getVehicle: {
    method: 'get',
    path: '/vehicles/:id',
    summary: 'Read a linked vehicle with its open violations',
    access: 'account',
    params: idParamsSchema,
    response: vehicleDetailSchema,
  },
  unlinkVehicle: {
    method: 'delete',
    path: '/vehicles/:id',
    summary: 'Unlink a vehicle',
    access: 'account',
    params: idParamsSchema,
    businessWrite: true,
    response: emptySchema,
  },
} as const satisfies EndpointTable;
