import {
  DAY_MS,
  DORMANT_ACCOUNT_DAYS,
  type CodeVerification,
  type ResponseBody,
} from '@lutong/contract';
import type {AccountRow} from '../../db/rows/accounts';
import {closeAccount} from '../accounts/closeAccount';
import {toUser} from '../accounts/profile';
import {lockPhoneNumber} from '../accounts/registration';
import type {Context} from '../common/context';
import {Refusal} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {createSession} from './sessions';
import {checkSignInCode, invalidateSignInCode} from './signInCodes';

function isDormant(account: AccountRow, now: Date): boolean {
  const idleMs = now.getTime() - new Date(account.last_used_at).getTime();
  return idleMs >= DORMANT_ACCOUNT_DAYS * DAY_MS;
}

/** A verified account is kept, so that its recovery can compare face photos. */
async function releasePhoneNumber(
  context: Context,
  account: AccountRow,
): Promise<void> {
  if (account.verification === 'verified') {
    await context.db('sessions').where({account_id: account.id}).delete();
    await context
      .db('idempotency_keys')
      .where({account_id: account.id})
      .delete();
    await context.db('accounts').where({id: account.id}).update({phone: null});
  } else {
    await closeAccount(context, account.id);
  }
}

/** Carriers reissue unused numbers, so a code alone does not open a dormant account. */
async function findAccountToOpen(
  context: Context,
  {phone, idNumber, notMyAccount}: CodeVerification,
): Promise<AccountRow | undefined> {
  const account = await context
    .db<AccountRow>('accounts')
    .where({phone})
    .forNoKeyUpdate()
    .first();
  if (!account || !isDormant(account, context.now)) {
    return account;
  }
  if (notMyAccount) {
    await releasePhoneNumber(context, account);
    return undefined;
  }
  if (idNumber === undefined) {
    throw new Refusal('id_number_required');
  }
  if (context.secrets.getPersonId(idNumber) !== account.person_id) {
    throw new Refusal('id_number_incorrect', {keepWrites: true});
  }
  return account;
}

export function signInWithCode(
  context: Context,
  verification: CodeVerification,
): Promise<ResponseBody<'verifyCode'>> {
  const {phone, code} = verification;
  return runInTransaction(context, async transaction => {
    await checkSignInCode(transaction, phone, code);
    await lockPhoneNumber(transaction, phone);
    const account = await findAccountToOpen(transaction, verification);
    await invalidateSignInCode(transaction, phone);
    await transaction
      .db('accounts')
      .where({phone})
      .update({last_used_at: context.now});
    return {
      token: await createSession(transaction, phone, account?.id ?? null),
      user: account ? toUser(account) : null,
    };
  });
}
