import type {Knex} from 'knex';
import {OperatorError} from '../operatorError';
import {createBatchPool} from './connection';
import {migrationSource} from './migrations';
import {acquireAdvisoryLock} from './sql';

export interface InstanceIdentity {
  environment: 'production' | 'development';
  keyFingerprint: string;
}

interface InstanceRow {
  environment: string;
  key_fingerprint: string;
}

export function createConnectionError(
  databaseUrl: string,
  cause: unknown,
): OperatorError {
  const address = databaseUrl
    .replace(/(\/\/[^:/@]*):.*@/, '$1@')
    .replace(/password=[^&]*/, 'password=');
  const {message, code} = cause as NodeJS.ErrnoException;
  return new OperatorError(
    [
      `Cannot use PostgreSQL at ${address}: ${message || code}`,
      'Set DATABASE_URL to a running server, or create your role on this one:',
      '  sudo -u postgres createuser --createdb $USER',
    ].join('\n'),
  );
}

function assertSameInstance(
  stored: InstanceRow,
  expected: InstanceIdentity,
): void {
  if (stored.environment !== expected.environment) {
    throw new OperatorError(
      `DATABASE_URL names a ${stored.environment} database, which ${expected.environment} must not use`,
    );
  }
  if (stored.key_fingerprint !== expected.keyFingerprint) {
    throw new OperatorError(
      'SECRET_KEY differs from the key that this database was written under',
    );
  }
}

/** One transaction, so that a refused database is left unchanged. */
async function migrateDatabase(
  db: Knex,
  identity: InstanceIdentity,
): Promise<void> {
  await db.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, 'migrate');
    await transaction.migrate.latest({migrationSource});
    const stored = await transaction<InstanceRow>('instance').first();
    if (stored) {
      assertSameInstance(stored, identity);
    } else {
      await transaction<InstanceRow>('instance').insert({
        environment: identity.environment,
        key_fingerprint: identity.keyFingerprint,
      });
    }
  });
}

/** Returns a batch pool on the migrated database, which must match `identity`. */
export async function openDatabase(
  databaseUrl: string,
  identity: InstanceIdentity,
): Promise<Knex> {
  const db = createBatchPool(databaseUrl);
  try {
    await db.raw('select 1').catch(cause => {
      throw createConnectionError(databaseUrl, cause);
    });
    await migrateDatabase(db, identity);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
