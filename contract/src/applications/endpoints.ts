import {z} from 'zod';
import type {EndpointTable} from '../common/endpoint';
import {
  createPageSchema,
  idParamsSchema,
  sequenceCursorSchema,
} from '../common/schemas';
import {applicationRequestSchema} from './requests';
import {APPLICATION_FILTERS, applicationSchema} from './schemas';

export const applicationEndpoints = {
  listApplications: {
    method: 'get',
    path: '/applications',
    summary: 'List deferral and replacement applications, newest first',
    access: 'account',
    query: z.object({
      filter: z.enum(APPLICATION_FILTERS).optional(),
      after: sequenceCursorSchema.optional(),
    }),
    response: createPageSchema(applicationSchema),
  },
  submitApplication: {
    method: 'post',
    path: '/applications',
    summary: 'Apply for a deferral or a replacement',
    access: 'verified',
    body: applicationRequestSchema,
    businessWrite: true,
    response: applicationSchema,
  },
  getApplication: {
    method: 'get',
    path: '/applications/:id',
    summary: 'Read an application',
    access: 'account',
    params: idParamsSchema,
    response: applicationSchema,
  },
  withdrawApplication: {
    method: 'post',
    path: '/applications/:id/withdraw',
    summary: 'Withdraw an application that no reviewer has taken',
    access: 'verified',
    params: idParamsSchema,
    businessWrite: true,
    response: applicationSchema,
  },
} as const satisfies EndpointTable;
