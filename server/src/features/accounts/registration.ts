import {maskIdNumber, type Registration, type User} from '@lutong/contract';
import type {AccountRow} from '../../db/rows/accounts';
import {acquireAdvisoryLock, getOnlyRow} from '../../db/sql';
import type {SessionContext} from '../auth/sessions';
import type {Context} from '../common/context';
import {consumeRateLimit} from '../common/rateLimits';
import {Refusal} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {
  lockUnverifiedAccount,
  notifyVerifiedHolder,
  replaceClaim,
} from './claims';
import {deletePersonIfUnreferenced, savePerson} from './people';
import {toUser} from './profile';

type Identity = Pick<
  AccountRow,
  'name' | 'person_id' | 'id_number_masked' | 'home_region'
>;

async function createAccount(
  {db, now, session}: SessionContext,
  identity: Identity,
): Promise<AccountRow> {
  const account = getOnlyRow(
    await db<AccountRow>('accounts')
      .insert({
        ...identity,
        phone: session.phone,
        verification: 'pending_verification',
        created_at: now,
        last_used_at: now,
      })
      .returning('*'),
  );
  await db('sessions')
    .where({token_hash: session.tokenHash})
    .update({account_id: account.id});
  await db('sessions').where({phone: session.phone, account_id: null}).delete();
  return account;
}

async function correctIdentity(
  context: Context,
  previous: AccountRow,
  identity: Identity,
): Promise<AccountRow> {
  const isRetry =
    previous.verification === 'pending_verification' &&
    previous.name === identity.name &&
    previous.person_id === identity.person_id &&
    previous.home_region === identity.home_region;
  if (isRetry) {
    return previous;
  }
  await consumeRateLimit(context, 'identityClaimsPerAccount', previous.id);
  const account = await replaceClaim(context, previous, {
    ...identity,
    face_photo_id: null,
  });
  await deletePersonIfUnreferenced(context, previous.person_id);
  return account;
}

/** Serialises the registrations and sign-ins of `phone`. */
export function lockPhoneNumber({db}: Context, phone: string): Promise<void> {
  return acquireAdvisoryLock(db, `register:${phone}`);
}

/** The response is the same whether or not another account holds the ID number. */
export function registerAccount(
  context: SessionContext,
  registration: Registration,
): Promise<User> {
  const {phone, tokenHash} = context.session;
  if (registration.phone !== phone) {
    throw new Refusal('phone_not_confirmed');
  }
  return runInTransaction(context, async transaction => {
    await lockPhoneNumber(transaction, phone);
    // Read again under the lock: a concurrent request may have registered.
    const session = await transaction
      .db('sessions')
      .where({token_hash: tokenHash})
      .first<{account_id: string | null} | undefined>('account_id');
    if (!session) {
      throw new Refusal('session_expired');
    }
    // The account is locked before the person, as a decision locks them.
    const previous =
      session.account_id &&
      (await lockUnverifiedAccount(transaction, session.account_id));
    const identity: Identity = {
      name: registration.name,
      person_id: await savePerson(transaction, registration.idNumber),
      id_number_masked: maskIdNumber(registration.idNumber),
      home_region: registration.homeRegion,
    };
    const account = previous
      ? await correctIdentity(transaction, previous, identity)
      : await createAccount(transaction, identity);
    await notifyVerifiedHolder(transaction, account);
    return toUser(account);
  });
}
