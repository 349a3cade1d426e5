import {randomUUID} from 'node:crypto';
import express from 'express';
import {
  dropDatabase,
  getDatabaseUrl,
  openDevServices,
  replaceDatabaseName,
} from '../../dev/database';
import {createDevBackend} from '../../dev/devBackend';
import {loadRegions} from '../../dev/sampleData/regions';
import {createRequestPool} from '../../server/src/db/connection';
import {createContext} from '../../server/src/features/common/context';
import {startHttpServer} from '../../server/src/httpServer';
import {createLogger} from '../../server/src/logger';
import {callEndpoint} from './apiClient';
import {START_TIME} from './clock';

// The release fixtures were written under this key.
export const SECRET_KEY = 'lutong-test-key';

export function createThrowawayDatabaseUrl() {
  return replaceDatabaseName(
    getDatabaseUrl(),
    `lutong_test_${randomUUID().slice(0, 8)}`,
  );
}

/** The real server on its own database, with the sample regions and a stopped clock. */
export async function startTestServer(
  databaseUrl = createThrowawayDatabaseUrl(),
) {
  let now = new Date(START_TIME);
  const services = {
    ...(await openDevServices(databaseUrl, SECRET_KEY)),
    getNow: () => now,
  };
  await loadRegions(createContext(services));

  const logLines: string[] = [];
  const logger = createLogger({write: line => logLines.push(line)});
  const requestPool = createRequestPool(databaseUrl);
  const app = express();
  const httpServer = await startHttpServer(app, 0, '127.0.0.1');
  const origin = `http://127.0.0.1:${httpServer.port}`;
  const {router, ...standIns} = createDevBackend(
    {
      ...services,
      db: requestPool,
      logger,
    },
    origin,
  );
  app.use(router);

  return {
    ...standIns,
    app,
    origin,
    databaseUrl,
    db: services.db,
    logLines,
    getContext: () => createContext(services),
    setTime(instant: string) {
      now = new Date(instant);
    },
    advanceTime(durationMs: number) {
      now = new Date(now.getTime() + durationMs);
    },
    getLatestCode: (phone: string) =>
      standIns.inbox.messages.find(message => message.phone === phone)?.code,
    call: (name, request?) => callEndpoint(origin, name, request),
    async close() {
      httpServer.server.closeAllConnections();
      await httpServer.close();
      await Promise.all([requestPool.destroy(), services.db.destroy()]);
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
