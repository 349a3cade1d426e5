import type {AccountRow} from '../../db/rows/accounts';
import type {Context} from '../common/context';
import {deletePersonIfUnreferenced} from './people';

/** Sessions, links and reminders cascade. Official records belong to the person and stay. */
export async function closeAccount(
  context: Context,
  accountId: string,
): Promise<void> {
  const {db} = context;
  const [account] = await db<AccountRow>('accounts')
    .where({id: accountId})
    .delete()
    .returning('*');
  if (!account) {
    return;
  }
  await db('photos').where({id: account.face_photo_id}).delete();
  // An unverified account only claims to be this person.
  if (account.verification === 'verified') {
    await db('photos')
      .where({sender_person_id: account.person_id, attached: false})
      .delete();
  }
  await deletePersonIfUnreferenced(context, account.person_id);
}
