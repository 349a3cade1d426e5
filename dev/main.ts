import path from 'node:path';
import express from 'express';
import {API_BASE_PATH} from '@lutong/contract';
import {createRequestPool} from '../server/src/db/connection';
import {createContext} from '../server/src/features/common/context';
import {startHttpServer, waitForShutdownSignal} from '../server/src/httpServer';
import {createLogger} from '../server/src/logger';
import {exitWithError} from '../server/src/operatorError';
import {startScheduler} from '../server/src/scheduler';
import {getDatabaseUrl, openDevServices} from './database';
import {createDevBackend} from './devBackend';
import {REVIEWER_LOGIN} from './reviewerLogin';
import {loadSampleData, SAMPLE_PEOPLE} from './sampleData';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 3000;

function printAddresses(origin: string): void {
  console.log(`
Lutong is running.
  App   ${origin}/
  API   ${origin}${API_BASE_PATH}
  Desk  ${origin}/desk  (username ${REVIEWER_LOGIN.username}, password ${REVIEWER_LOGIN.password})

Test people. Their sign-in codes appear beside the app.
${SAMPLE_PEOPLE.map(({phone, name, purpose}) => `  ${phone}  ${name}: ${purpose}`).join('\n')}
`);
}

async function runDevServer(): Promise<void> {
  const batchServices = await openDevServices();
  await loadSampleData(createContext(batchServices));
  const requestPool = createRequestPool(getDatabaseUrl());

  const app = express();
  const server = await startHttpServer(
    app,
    Number(process.env.PORT ?? DEFAULT_PORT),
    HOST,
  );
  const origin = `http://${HOST}:${server.port}`;
  const logger = createLogger();
  const {router, paymentGateway} = createDevBackend(
    {...batchServices, db: requestPool, logger},
    origin,
  );
  app.use(router);
  const stopScheduler = startScheduler({
    ...batchServices,
    logger,
    paymentGateway,
  });

  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    server: {middlewareMode: true, hmr: {server: server.server}},
  });
  app.use(vite.middlewares);
  printAddresses(origin);

  await waitForShutdownSignal();
  stopScheduler();
  await vite.close();
  await server.close();
  await Promise.all([requestPool.destroy(), batchServices.db.destroy()]);
}

runDevServer().catch(exitWithError);
