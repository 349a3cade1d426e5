import type {EndpointTable} from '../common/endpoint';
import {emptySchema} from '../common/schemas';
import {licenceLinkSchema, licenceSchema} from './schemas';

export const licenceEndpoints = {
  getLicence: {
    method: 'get',
    path: '/licence',
    summary: 'Read the linked licence, or null when there is none',
    access: 'account',
    response: licenceSchema.nullable(),
  },
  linkLicence: {
    method: 'post',
    path: '/licence',
    summary: "Link the user's own licence",
    access: 'verified',
    body: licenceLinkSchema,
    businessWrite: true,
    response: licenceSchema,
  },
  unlinkLicence: {
    method: 'delete',
    path: '/licence',
    summary: 'Unlink the licence',
    access: 'account',
    businessWrite: true,
    response: emptySchema,
  },
} as const satisfies EndpointTable;
