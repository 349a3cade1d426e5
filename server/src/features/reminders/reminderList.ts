import {
  formatReminderMessage,
  type Page,
  type Reminder,
  type ReminderContent,
} from '@lutong/contract';
import type {AccountContext} from '../common/context';
import {readPageBySequence} from '../common/paging';
import {requireFound} from '../common/refusal';

type ReminderRow = ReminderContent & {
  id: string;
  sequence: string;
  account_id: string;
  target_id: string;
  read: boolean;
  created_at: Date;
};

function toReminder(row: ReminderRow): Reminder {
  return {
    id: row.id,
    userId: row.account_id,
    ...({kind: row.kind, details: row.details} as ReminderContent),
    targetId: row.target_id,
    message: formatReminderMessage(row),
    createdAt: row.created_at.toISOString(),
    read: row.read,
  };
}

export function listReminders(
  {db, account}: AccountContext,
  after: string | undefined,
): Promise<Page<Reminder>> {
  return readPageBySequence(
    db('reminders').where({account_id: account.id}),
    after,
    toReminder,
  );
}

export async function markReminderRead(
  {db, account}: AccountContext,
  id: string,
): Promise<Reminder> {
  const [row] = await db('reminders')
    .where({id, account_id: account.id})
    .update({read: true})
    .returning<ReminderRow[]>('*');
  return toReminder(requireFound(row));
}
