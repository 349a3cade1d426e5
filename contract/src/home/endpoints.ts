import type {EndpointTable} from '../common/endpoint';
import {homeSchema} from './schemas';

export const homeEndpoints = {
  getHome: {
    method: 'get',
    path: '/home',
    summary: 'Read everything that Home shows',
    access: 'account',
    response: homeSchema,
  },
} as const satisfies EndpointTable;
