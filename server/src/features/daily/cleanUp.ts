import {DAY_MS} from '@lutong/contract';
import {getSessionCutoff} from '../auth/sessions';
import {IDEMPOTENCY_KEY_LIFETIME_MS} from '../common/businessWrite';
import type {Context} from '../common/context';

const UNATTACHED_PHOTO_LIFETIME_MS = 30 * DAY_MS;

export function deleteUnattachedPhotos({db, now}: Context): Promise<number> {
  return db('photos')
    .where({attached: false})
    .where(
      'created_at',
      '<',
      new Date(now.getTime() - UNATTACHED_PHOTO_LIFETIME_MS),
    )
    .delete();
}

export async function deleteExpiredRows({db, now}: Context): Promise<number> {
  const cutoffs: [table: string, column: string, cutoff: Date][] = [
    ['sessions', 'last_used_at', getSessionCutoff(now)],
    ['staff_sessions', 'expires_at', now],
    ['rate_limit_counters', 'window_end', now],
    ['sign_in_codes', 'sent_at', new Date(now.getTime() - DAY_MS)],
    [
      'idempotency_keys',
      'created_at',
      new Date(now.getTime() - IDEMPOTENCY_KEY_LIFETIME_MS),
    ],
  ];
  let rowCount = 0;
  for (const [table, column, cutoff] of cutoffs) {
    rowCount += await db(table).where(column, '<', cutoff).delete();
  }
  return rowCount;
}
