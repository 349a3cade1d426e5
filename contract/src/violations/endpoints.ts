import type {EndpointTable} from '../common/endpoint';
import {createPageSchema, idParamsSchema} from '../common/schemas';
import {photoContentSchema, photoQuerySchema} from '../photos/schemas';
import {
  paymentPageSchema,
  violationDetailSchema,
  violationHandlingSchema,
  violationQuerySchema,
  violationSchema,
} from './schemas';

export const violationEndpoints = {
  listViolations: {
    method: 'get',
    path: '/violations',
    summary: 'List violations by state, newest first, re-querying payments',
    access: 'account',
    query: violationQuerySchema,
    response: createPageSchema(violationSchema),
  },
  getViolation: {
    method: 'get',
    path: '/violations/:id',
    summary: 'Read a violation, re-querying its payment',
    access: 'account',
    params: idParamsSchema,
    response: violationDetailSchema,
  },
  getEvidencePhoto: {
    method: 'get',
    path: '/evidence-photos/:id',
    summary: "Read an evidence photo of one of the user's violations",
    access: 'account',
    params: idParamsSchema,
    query: photoQuerySchema,
    response: photoContentSchema,
  },
  handleViolation: {
    method: 'post',
    path: '/violations/:id/handle',
    summary: "Take a violation's points on the linked licence",
    access: 'verified',
    params: idParamsSchema,
    body: violationHandlingSchema,
    businessWrite: true,
    response: violationSchema,
  },
  startPayment: {
    method: 'post',
    path: '/violations/:id/payment',
    summary: "Open the fine's one live order and return its payment page",
    access: 'verified',
    params: idParamsSchema,
    response: paymentPageSchema,
  },
} as const satisfies EndpointTable;
