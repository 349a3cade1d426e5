import {randomBytes} from 'node:crypto';
import {createDatabase, dropDatabase} from '../../dev/database';
import {openDatabase} from '../../server/src/db/openDatabase';
import {createContext} from '../../server/src/features/common/context';
import {createSecrets} from '../../server/src/features/common/secrets';
import {startHttpServer} from '../../server/src/httpServer';
import {startChildServer} from '../support/childServer';
import {startDatabaseRelay} from '../support/databaseRelay';
import {createThrowawayDatabaseUrl} from '../support/testServer';

const SECRET_KEY = randomBytes(32).toString('base64');

/** Starts the drill's databases, relays and production servers, and ends them all in `close`. */
export async function createDeployment() {
  // The drill's writes call no gateway, but the server needs an address for each.
  const gateway = await startHttpServer(
    (_request, response) => response.writeHead(503).end(),
    0,
    '127.0.0.1',
  );
  const gatewayUrl = `http://127.0.0.1:${gateway.port}`;
  const cleanups: (() => Promise<unknown>)[] = [gateway.close];
  let closing: Promise<void> | undefined;

  async function runCleanups() {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }

  return {
    async createDatabase() {
      const databaseUrl = createThrowawayDatabaseUrl();
      await createDatabase(databaseUrl);
      cleanups.push(() => dropDatabase(databaseUrl));
      return databaseUrl;
    },
    async openContext(databaseUrl: string) {
      const secrets = createSecrets(SECRET_KEY);
      const db = await openDatabase(databaseUrl, {
        environment: 'production',
        keyFingerprint: secrets.keyFingerprint,
      });
      cleanups.push(() => db.destroy());
      return createContext({db, secrets, getNow: () => new Date()});
    },
    async startRelay(databaseUrl: string) {
      const relay = await startDatabaseRelay(databaseUrl);
      cleanups.push(relay.close);
      return relay;
    },
    async startServer(databaseUrl: string, port = '0') {
      const env = {
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: port,
        SECRET_KEY,
        PUBLIC_ORIGIN: gatewayUrl,
        SMS_GATEWAY_URL: gatewayUrl,
        SMS_GATEWAY_TOKEN: 'unused',
        PAYMENT_GATEWAY_URL: gatewayUrl,
        PAYMENT_GATEWAY_KEY: SECRET_KEY,
      };
      const server = await startChildServer(
        ['server/dist/main.js'],
        {env},
        /"port":(\d+)/,
      );
      cleanups.push(() => server.stop('SIGKILL'));
      return server;
    },
    close: () => (closing ??= runCleanups()),
  };
}
