import type {StaffRow} from '../../db/rows/accounts';
import type {Context} from '../common/context';
import {hashPassword} from './passwords';

async function endAllSessions({db}: Context, username: string): Promise<void> {
  await db('staff_sessions')
    .whereIn('staff_id', db('staff').where({username}).select('id'))
    .delete();
}

/** Saving an existing username replaces its password and regions, and enables it. */
export async function saveStaff(
  context: Context,
  username: string,
  password: string,
  regions: string[],
): Promise<void> {
  await context
    .db<StaffRow>('staff')
    .insert({
      username,
      password_hash: await hashPassword(password),
      regions,
      disabled: false,
    })
    .onConflict('username')
    .merge();
  await endAllSessions(context, username);
}

/** Returns false when no reviewer has `username`. */
export async function disableStaff(
  context: Context,
  username: string,
): Promise<boolean> {
  const rowCount = await context
    .db('staff')
    .where({username})
    .update({disabled: true});
  await endAllSessions(context, username);
  return rowCount > 0;
}
