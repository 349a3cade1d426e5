import {Socket} from 'node:net';
import {userInfo} from 'node:os';
import knex, {type Knex} from 'knex';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 7000;
const SOCKET_TIMEOUT_MS = 8000;
// Below SOCKET_TIMEOUT_MS, so the pool closes idle connections first.
const IDLE_TIMEOUT_MS = 5000;
// By the system's default, a dead connection would block a job for two hours.
const KEEPALIVE_DELAY_MS = 30_000;

// The default parser builds a Date at local midnight, which shifts the day.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
pg.defaults.user ??= userInfo().username;

function ignoreMessage(): void {}

function createPool(connection: pg.ClientConfig): Knex {
  return knex({
    client: 'pg',
    connection: {
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      ...connection,
    } as Knex.PgConnectionConfig,
    pool: {min: 0, max: POOL_SIZE, idleTimeoutMillis: IDLE_TIMEOUT_MS},
    acquireConnectionTimeout: CONNECT_TIMEOUT_MS,
    // Both would print query bindings. Failures still reach the caller.
    compileSqlOnError: false,
    log: {warn: ignoreMessage, error: ignoreMessage},
  });
}

/** For requests: every wait is bounded, on a silently dead connection too. */
export function createRequestPool(connectionString: string): Knex {
  return createPool({
    connectionString,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
    },
  });
}

/** For migrations, imports and jobs, whose statements can run for minutes. */
export function createBatchPool(connectionString: string): Knex {
  return createPool({
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  });
}
