import type {EndpointTable} from '../common/endpoint';
import {idParamsSchema} from '../common/schemas';
import {photoContentSchema, photoQuerySchema} from './schemas';

export const photoEndpoints = {
  uploadAttachment: {
    method: 'post',
    path: '/attachments',
    summary: 'Upload a photo for an application',
    access: 'verified',
    upload: true,
    response: idParamsSchema,
  },
  getAttachment: {
    method: 'get',
    path: '/attachments/:id',
    summary: 'Read a photo that the user uploaded',
    access: 'verified',
    params: idParamsSchema,
    query: photoQuerySchema,
    response: photoContentSchema,
  },
} as const satisfies EndpointTable;
