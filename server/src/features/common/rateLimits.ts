import {
  getBeijingDayStart,
  MINUTE_MS,
  RATE_LIMITS,
  type RateLimitName,
  type RefusalCode,
} from '@lutong/contract';
import {executeSql} from '../../db/sql';
import type {Context} from './context';
import {Refusal} from './refusal';

function getCounterKey(
  {secrets, now, today}: Context,
  name: RateLimitName,
  subject: string,
): {key_hash: Buffer; window_end: Date} {
  const windowMs = RATE_LIMITS[name].windowMinutes * MINUTE_MS;
  const elapsedMs =
    (now.getTime() - getBeijingDayStart(today).getTime()) % windowMs;
  return {
    key_hash: secrets.computeHash(name, subject),
    window_end: new Date(now.getTime() - elapsedMs + windowMs),
  };
}

/** Counts one use by `subject`, or refuses with `code` at the limit. */
export async function consumeRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string,
  code: RefusalCode = 'rate_limited',
): Promise<void> {
  const key = getCounterKey(context, name, subject);
  const rowCount = await executeSql(
    context.db,
    `insert into rate_limit_counters as counter values (:key_hash, :window_end, 1)
     on conflict (key_hash, window_end) do update set count = counter.count + 1
     where counter.count < :maxCount`,
    {...key, maxCount: RATE_LIMITS[name].maxCount},
  );
  if (rowCount === 0) {
    throw new Refusal(code, {details: {retryAt: key.window_end.toISOString()}});
  }
}

export async function refundRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await context
    .db('rate_limit_counters')
    .where(getCounterKey(context, name, subject))
    .decrement('count');
}
