import {z} from 'zod';
import type {EndpointTable} from '../common/endpoint';
import {MAX_IDENTIFIER_LENGTH} from '../common/limits';
import {createPageSchema, idParamsSchema, idSchema} from '../common/schemas';
import {createTextSchema} from '../input/text';
import {
  invoiceLookupSchema,
  plateCandidateSchema,
  platePickSchema,
} from './schemas';

export const plateEndpoints = {
  listPlateHolds: {
    method: 'get',
    path: '/plate-holds',
    summary: 'List up to one page of picked plates, newest first',
    access: 'account',
    response: createPageSchema(plateCandidateSchema),
  },
  openPlatePick: {
    method: 'post',
    path: '/plate-picks',
    summary: "Start or resume picking for an invoice in the user's name",
    access: 'verified',
    body: invoiceLookupSchema,
    businessWrite: true,
    response: platePickSchema,
  },
  getPlatePick: {
    method: 'get',
    path: '/plate-picks/:id',
    summary: "Read a vehicle's candidates or its held plate",
    access: 'verified',
    params: idParamsSchema,
    response: platePickSchema,
  },
  refreshPlateCandidates: {
    method: 'post',
    path: '/plate-picks/:id/refresh',
    summary: 'Replace the candidates with new ones',
    access: 'verified',
    params: idParamsSchema,
    body: z.object({
      pattern: createTextSchema(MAX_IDENTIFIER_LENGTH)
        .optional()
        .describe('A serial such as `8K??8`, where `?` is any character'),
    }),
    businessWrite: true,
    response: platePickSchema,
  },
  holdPlate: {
    method: 'post',
    path: '/plate-picks/:id/hold',
    summary: 'Hold one candidate and release the others',
    access: 'verified',
    params: idParamsSchema,
    body: z.object({candidateId: idSchema}),
    businessWrite: true,
    response: plateCandidateSchema,
  },
} as const satisfies EndpointTable;
