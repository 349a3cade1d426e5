import express, {type Express} from 'express';
import {API_BASE_PATH} from '@lutong/contract';
import {createHealthRouter} from './api/health';
import {createPaymentRouter} from './api/paymentRouter';
import {createApiRouter} from './api/router';
import {createDeskRouter} from './desk/router';
import type {Services} from './features/common/context';

/** `trustedProxies` lists the addresses whose `X-Forwarded-*` headers count. */
export function createApp(
  services: Services,
  trustedProxies?: string,
): Express {
  return (
    express()
      .disable('x-powered-by')
      .disable('etag')
      // In any other mode, Express's own error page shows the stack.
      .set('env', 'production')
      .set('trust proxy', trustedProxies || false)
      .use(API_BASE_PATH, createApiRouter(services))
      .use(createPaymentRouter(services))
      .use('/desk', createDeskRouter(services))
      .use('/health', createHealthRouter(services))
  );
}
