import type {User} from '@lutong/contract';
import type {AccountRow} from '../../db/rows/accounts';
import {getOnlyRow} from '../../db/sql';
import type {AccountContext, Context} from '../common/context';
import {Refusal} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {acceptUpload, insertPhoto} from '../photos/photos';
import {createReminder} from '../reminders/createReminder';
import {toUser} from './profile';

export function findVerifiedAccount(
  {db}: Context,
  personId: string,
): Promise<AccountRow | undefined> {
  return db<AccountRow>('accounts')
    .where({person_id: personId, verification: 'verified'})
    .first();
}

export async function notifyVerifiedHolder(
  context: Context,
  claimant: AccountRow,
): Promise<void> {
  const holder = await findVerifiedAccount(context, claimant.person_id);
  if (holder) {
    await createReminder(context, {
      accountId: holder.id,
      targetId: holder.id,
      kind: 'account_notice',
      details: {notice: 'recovery_requested'},
      deduplicationKey: `recovery:${claimant.id}:${context.today}`,
    });
  }
}

export async function lockUnverifiedAccount(
  {db}: Context,
  accountId: string,
): Promise<AccountRow> {
  const account = await db<AccountRow>('accounts')
    .where({id: accountId})
    .forUpdate()
    .first();
  if (!account) {
    throw new Refusal('session_expired');
  }
  if (account.verification === 'verified') {
    throw new Refusal('already_verified');
  }
  return account;
}

/** Deletes the previous face photo, which voids any decision on the previous claim. */
export async function replaceClaim(
  {db, now}: Context,
  previous: AccountRow,
  changes: Partial<AccountRow>,
): Promise<AccountRow> {
  const rows = await db<AccountRow>('accounts')
    .where({id: previous.id})
    .update({
      ...changes,
      verification: 'pending_verification',
      reject_reason: null,
      claim_submitted_at: now,
    })
    .returning('*');
  await db('photos').where({id: previous.face_photo_id}).delete();
  return getOnlyRow(rows);
}

export async function submitFacePhoto(
  context: AccountContext,
  upload: Buffer,
): Promise<User> {
  const jpeg = await acceptUpload(context, upload);
  return runInTransaction(context, async transaction => {
    const previous = await lockUnverifiedAccount(
      transaction,
      context.account.id,
    );
    await notifyVerifiedHolder(transaction, previous);
    const photoId = await insertPhoto(transaction, jpeg);
    return toUser(
      await replaceClaim(transaction, previous, {face_photo_id: photoId}),
    );
  });
}
