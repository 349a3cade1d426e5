import type {EndpointTable} from '../common/endpoint';
import {idParamsSchema} from '../common/schemas';
import {
  locationDetailSchema,
  locationPageSchema,
  locationQuerySchema,
} from './schemas';

export const officeEndpoints = {
  listLocations: {
    method: 'get',
    path: '/locations',
    summary:
      'List all offices of a region, else the nearest 100, else one province a page',
    access: 'public',
    query: locationQuerySchema,
    response: locationPageSchema,
  },
  getLocation: {
    method: 'get',
    path: '/locations/:id',
    summary: 'Read one office',
    access: 'public',
    params: idParamsSchema,
    response: locationDetailSchema,
  },
} as const satisfies EndpointTable;
