import {createApp} from '../../../server/src/app';
import {startHttpServer} from '../../../server/src/httpServer';
import {createLogger} from '../../../server/src/logger';
import {callEndpoint} from '../../support/apiClient';

const httpServers = [];

afterEach(async () => {
  for (const {server, close} of httpServers.splice(0)) {
    server.closeAllConnections();
    await close();
  }
});

/** Serves `listener` on loopback until the test ends, and returns its origin. */
export async function serveDuringTest(listener) {
  const httpServer = await startHttpServer(listener, 0, '127.0.0.1');
  httpServers.push(httpServer);
  return `http://127.0.0.1:${httpServer.port}`;
}

/** A second app on the database of `server`, with some of its services replaced. */
export async function startAppVariant(
  server,
  {trustedProxies = undefined, ...services} = {},
) {
  const logLines: string[] = [];
  const {db, secrets, now} = server.getContext();
  const app = createApp(
    {
      db,
      secrets,
      getNow: () => now,
      logger: createLogger({write: line => logLines.push(line)}),
      codeSender: server.inbox,
      paymentGateway: server.paymentGateway,
      ...services,
    },
    trustedProxies,
  );
  const origin = await serveDuringTest(app);
  return {
    origin,
    logLines,
    call: (name, request?) => callEndpoint(origin, name, request),
  };
}
