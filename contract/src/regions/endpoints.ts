import {z} from 'zod';
import type {EndpointTable} from '../common/endpoint';
import {createPageSchema} from '../common/schemas';
import {regionCodeSchema, regionFeatureSchema, regionSchema} from './schemas';

export const regionEndpoints = {
  listCities: {
    method: 'get',
    path: '/cities',
    summary: 'List the cities that the operator has imported',
    access: 'public',
    response: createPageSchema(regionSchema),
  },
  listRegionFeatures: {
    method: 'get',
    path: '/region-features',
    summary: 'Read whether each function is enabled in a region',
    access: 'public',
    query: z.object({region: regionCodeSchema}),
    response: createPageSchema(regionFeatureSchema),
  },
} as const satisfies EndpointTable;
