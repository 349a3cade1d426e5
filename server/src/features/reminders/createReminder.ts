import type {ReminderContent} from '@lutong/contract';
import type {Context} from '../common/context';

type NewReminder = ReminderContent & {
  accountId: string;
  targetId: string;
  /** An account receives one reminder for each key. */
  deduplicationKey?: string;
};

export async function createReminder(
  {db, now}: Context,
  reminder: NewReminder,
): Promise<void> {
  await db('reminders')
    .insert({
      account_id: reminder.accountId,
      target_id: reminder.targetId,
      kind: reminder.kind,
      details: reminder.details,
      deduplication_key: reminder.deduplicationKey,
      created_at: now,
    })
    .onConflict()
    .ignore();
}
