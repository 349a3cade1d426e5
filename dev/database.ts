import {existsSync} from 'node:fs';
import type {Knex} from 'knex';
import {createBatchPool} from '../server/src/db/connection';
import {
  createConnectionError,
  openDatabase,
} from '../server/src/db/openDatabase';
import type {CoreServices} from '../server/src/features/common/context';
import {createSecrets} from '../server/src/features/common/secrets';
import {OperatorError} from '../server/src/operatorError';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const DEFAULT_SECRET_KEY = 'lutong-development-key';
const MISSING_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  const socketQuery = existsSync(SOCKET_DIRECTORY)
    ? `?host=${SOCKET_DIRECTORY}`
    : '';
  return (
    process.env.DATABASE_URL ??
    `postgresql://localhost/lutong_dev${socketQuery}`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/(\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runOnDatabase<Result>(
  databaseUrl: string,
  task: (db: Knex) => Promise<Result>,
): Promise<Result> {
  const db = createBatchPool(databaseUrl);
  try {
    return await task(db);
  } catch (cause) {
    throw createConnectionError(databaseUrl, cause);
  } finally {
    await db.destroy();
  }
}

/** Runs `sql` from the `postgres` database, with the name in `databaseUrl` bound to `??`. */
async function runMaintenanceSql(
  databaseUrl: string,
  sql: string,
): Promise<void> {
  const name = decodeURIComponent(
    /\/\/[^/?]*\/([^?]*)/.exec(databaseUrl)?.[1] ?? '',
  );
  await runOnDatabase(replaceDatabaseName(databaseUrl, 'postgres'), db =>
    db.raw(sql, [name]),
  );
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceSql(
    databaseUrl,
    `create database ?? template template0 encoding 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceSql(databaseUrl, 'drop database if exists ??');
}

/** Resolves null when the database does not exist. */
function listTableNames(databaseUrl: string): Promise<string[] | null> {
  return runOnDatabase(databaseUrl, db =>
    db('pg_stat_user_tables')
      .pluck<string[]>('relname')
      .catch(error =>
        error.code === MISSING_DATABASE_CODE ? null : Promise.reject(error),
      ),
  );
}

/** Creates, marks and migrates the database. It refuses one that holds other data. */
export async function openDevServices(
  databaseUrl = getDatabaseUrl(),
  secretKey = process.env.SECRET_KEY ?? DEFAULT_SECRET_KEY,
): Promise<CoreServices> {
  const tableNames = await listTableNames(databaseUrl);
  if (tableNames === null) {
    await createDatabase(databaseUrl);
  } else if (tableNames.length > 0 && !tableNames.includes('region_features')) {
    throw new OperatorError(
      "DATABASE_URL names a database that holds another program's tables. Name a new or empty one.",
    );
  }
  const secrets = createSecrets(secretKey);
  const db = await openDatabase(databaseUrl, {
    environment: 'development',
    keyFingerprint: secrets.keyFingerprint,
  });
  return {db, secrets, getNow: () => new Date()};
}
