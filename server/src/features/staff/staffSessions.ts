import {HOUR_MS} from '@lutong/contract';
import type {StaffRow} from '../../db/rows/accounts';
import type {Context, Staff} from '../common/context';
import {consumeRateLimit, refundRateLimit} from '../common/rateLimits';
import {generateToken, hashToken} from '../common/secrets';
import {verifyPassword} from './passwords';

const STAFF_SESSION_LIFETIME_MS = 10 * HOUR_MS;

/** Returns a session token, or null when the credentials are wrong. */
export async function signInStaff(
  context: Context,
  {username, password}: {username: string; password: string},
  clientAddress: string,
): Promise<string | null> {
  const {db, now} = context;
  await consumeRateLimit(context, 'deskSignInsPerAddress', clientAddress);
  await consumeRateLimit(context, 'deskSignInsPerUsername', username);
  const staff = await db<StaffRow>('staff')
    .where({username, disabled: false})
    .first();
  // Hashes for an unknown username too, so that timing does not reveal it.
  const isCorrect = await verifyPassword(password, staff?.password_hash ?? '');
  if (!staff || !isCorrect) {
    return null;
  }
  await refundRateLimit(context, 'deskSignInsPerUsername', username);
  const token = generateToken();
  await db('staff_sessions').insert({
    token_hash: hashToken(token),
    staff_id: staff.id,
    expires_at: new Date(now.getTime() + STAFF_SESSION_LIFETIME_MS),
  });
  return token;
}

export function findSignedInStaff(
  {db, now}: Context,
  token: string,
): Promise<Staff | undefined> {
  return db('staff_sessions')
    .join('staff', 'staff.id', 'staff_id')
    .where({token_hash: hashToken(token), disabled: false})
    .where('expires_at', '>', now)
    .first('id', 'username', 'regions');
}

export async function signOutStaff(
  {db}: Context,
  token: string,
): Promise<void> {
  await db('staff_sessions')
    .where({token_hash: hashToken(token)})
    .delete();
}
