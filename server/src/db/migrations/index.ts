import type {Knex} from 'knex';
import accounts from './001-accounts';
import registry from './002-registry';
import offices from './003-offices';
import applications from './004-applications';
import payments from './005-payments';
import exams from './006-exams';
import plates from './007-plates';

/** Append only: a released migration is never edited. */
const MIGRATIONS: [name: string, sql: string][] = [
  ['001-accounts', accounts],
  ['002-registry', registry],
  ['003-offices', offices],
  ['004-applications', applications],
  ['005-payments', payments],
  ['006-exams', exams],
  ['007-plates', plates],
];

export const migrationSource: Knex.MigrationSource<[string, string]> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([name, sql]) => ({
    up: db => db.raw(sql),
    down: () => Promise.reject(new Error(`Migration ${name} is irreversible`)),
  }),
};
