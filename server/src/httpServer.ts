import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {SERVER_TIMEOUT_MS} from '@lutong/contract';

const IDLE_SWEEP_INTERVAL_MS = 100;
// Above the usual 60 s of a proxy, which would otherwise reuse closing connections.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface RunningServer {
  server: Server;
  port: number;
  /** Stops accepting connections and waits for requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<RunningServer> {
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    listener,
  ).listen({port, host});
  await once(server, 'listening');

  async function close(): Promise<void> {
    const sweep = setInterval(
      () => server.closeIdleConnections(),
      IDLE_SWEEP_INTERVAL_MS,
    );
    const timeout = setTimeout(
      () => server.closeAllConnections(),
      SERVER_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(timeout);
  }

  return {server, port: (server.address() as AddressInfo).port, close};
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
