import {
  APPLICATION_TRANSITIONS,
  type ApplicationAction,
} from '@lutong/contract';
import type {ApplicationRow} from '../../db/rows/applications';
import {getOnlyRow, queryRows} from '../../db/sql';
import type {Context} from '../common/context';
import {Refusal} from '../common/refusal';
import {getAccountExistsSql} from '../reminders/createReminder';

type TransitionColumns = Partial<
  Pick<ApplicationRow, 'reviewer_id' | 'reject_reason' | 'closure_cause'>
>;

/**
 * The only writer of `state`. One conditional update moves the applications
 * whose state allows `action`, extends their history and reminds their
 * applicants. Returns how many moved.
 */
export async function transitionApplications(
  {db, now}: Context,
  applicationIds: string[],
  action: ApplicationAction,
  columns: TransitionColumns = {},
): Promise<number> {
  const {from, to} = APPLICATION_TRANSITIONS[action];
  const rows = await queryRows<{count: number}>(
    db,
    `with changed as (
       update applications set
         state = :to, history = history || :historyEntry, updated_at = :now,
         reviewer_id = :reviewer_id, reject_reason = :reject_reason, closure_cause = :closure_cause
       where id = any(:applicationIds) and state = any(:from)
       returning id, person_id, kind, state
     ), reminded as (
       insert into reminders (account_id, kind, target_id, details, created_at)
       select account.id, 'application_update', changed.id,
         jsonb_build_object('applicationKind', kind, 'state', state), :now
       from changed join accounts account using (person_id)
       where account.verification = 'verified' and ${getAccountExistsSql('account.id')}
     )
     select count(*)::integer from changed`,
    {
      applicationIds,
      from,
      to,
      now,
      historyEntry: JSON.stringify({state: to, at: now}),
      reviewer_id: null,
      reject_reason: null,
      closure_cause: null,
      ...columns,
    },
  );
  return getOnlyRow(rows).count;
}

/** Refuses when the application's state does not allow `action`. */
export async function transitionApplication(
  context: Context,
  applicationId: string,
  action: ApplicationAction,
  columns?: TransitionColumns,
): Promise<void> {
  const changedCount = await transitionApplications(
    context,
    [applicationId],
    action,
    columns,
  );
  if (changedCount === 0) {
    throw new Refusal('application_state_changed');
  }
}
