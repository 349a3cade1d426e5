import type {ReminderContent} from '@lutong/contract';
import {executeSql} from '../../db/sql';
import type {Context} from '../common/context';

type NewReminder = ReminderContent & {
  accountId: string;
  targetId: string;
  /** An account receives one reminder for each key. */
  deduplicationKey?: string;
};

/**
 * A condition for every insert into `reminders`. It skips an account that is
 * being deleted, whose foreign key would otherwise fail the whole transaction.
 * Over many rows, select the recipients in a materialized CTE first: the
 * planner may otherwise lock every account before it joins or filters.
 */
export function getAccountExistsSql(accountIdSql: string): string {
  return `exists (
    select from accounts recipient where recipient.id = ${accountIdSql} for key share)`;
}

export async function createReminder(
  {db, now}: Context,
  {details, ...reminder}: NewReminder,
): Promise<void> {
  await executeSql(
    db,
    `insert into reminders (account_id, target_id, kind, details, deduplication_key, created_at)
     select :accountId, :targetId, :kind, :details, :deduplicationKey, :now
     where ${getAccountExistsSql(':accountId')}
     on conflict do nothing`,
    {
      deduplicationKey: null,
      ...reminder,
      details: JSON.stringify(details),
      now,
    },
  );
}
