import {once} from 'node:events';
import {connect, createServer, type Socket} from 'node:net';
import pg from 'pg';

/**
 * - `cut` closes every connection, and each new one.
 * - `stall` silently discards the traffic of every connection, and of each new one.
 *   Those connections stay open and never recover, as after a failover.
 * - `drop_commit_replies` delivers each COMMIT, then closes instead of replying.
 */
export type RelayMode = 'forward' | 'cut' | 'stall' | 'drop_commit_replies';

/** A loopback TCP relay to the PostgreSQL server of `databaseUrl`, without TLS. */
export async function startDatabaseRelay(databaseUrl: string) {
  const {host, port, user, password, database} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = new Set<Socket>();
  const stalledSockets = new WeakSet<Socket>();
  let mode: RelayMode = 'forward';
  let droppedCommitCount = 0;

  function applyMode(socket: Socket) {
    if (mode === 'cut') {
      socket.destroy();
    } else if (mode === 'stall') {
      stalledSockets.add(socket);
    }
  }

  function forwardTraffic(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('error', () => {});
    source.on('data', chunk => {
      if (!stalledSockets.has(source)) {
        destination.write(chunk);
      }
    });
    source.on('close', () => {
      sockets.delete(source);
      if (!stalledSockets.has(source)) {
        destination.end();
      }
    });
    applyMode(source);
  }

  const server = createServer({noDelay: true}, client => {
    const upstream = connect({...target, noDelay: true});
    upstream.on('data', chunk => {
      if (mode === 'drop_commit_replies' && chunk.includes('COMMIT\0')) {
        droppedCommitCount += 1;
        client.destroy();
      }
    });
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(nextMode: RelayMode) {
    mode = nextMode;
    sockets.forEach(applyMode);
  }

  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    databaseUrl: `postgresql://${credentials}@127.0.0.1:${server.address().port}/${database}`,
    setMode,
    countDroppedCommits: () => droppedCommitCount,
    async close() {
      setMode('cut');
      await once(server.close(), 'close');
    },
  };
}
