import {randomInt} from 'node:crypto';
import type {Knex} from 'knex';
import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
} from '@lutong/contract';
import type {SignInCodeRow} from '../../db/rows/accounts';
import type {CodeSender, Context} from '../common/context';
import {consumeRateLimit, refundRateLimit} from '../common/rateLimits';
import {Refusal} from '../common/refusal';
import {runInTransaction} from '../common/transaction';

function selectCode(
  {db, secrets}: Context,
  phone: string,
): Knex.QueryBuilder<SignInCodeRow> {
  return db<SignInCodeRow>('sign_in_codes').where(
    'phone_hash',
    secrets.computeHash('phone', phone),
  );
}

function hashCode({secrets}: Context, phone: string, code: string): Buffer {
  return secrets.computeHash('code', `${phone}:${code}`);
}

function getResendTime(sentAt: Date): Date {
  return new Date(sentAt.getTime() + SIGN_IN_CODE_RESEND_SECONDS * 1000);
}

async function storeCode(
  context: Context,
  phone: string,
  code: string,
  clientAddress: string,
): Promise<void> {
  // The counter's row lock also serialises concurrent requests for `phone`.
  await consumeRateLimit(context, 'codesPerPhone', phone, 'code_daily_limit');
  const previous: SignInCodeRow | undefined = await selectCode(
    context,
    phone,
  ).first();
  if (previous && context.now < getResendTime(previous.sent_at)) {
    throw new Refusal('code_resend_too_soon', {
      details: {resendAt: getResendTime(previous.sent_at).toISOString()},
    });
  }
  await context
    .db<SignInCodeRow>('sign_in_codes')
    .insert({
      phone_hash: context.secrets.computeHash('phone', phone),
      code_hash: hashCode(context, phone, code),
      attempt_count: 0,
      sent_at: context.now,
    })
    .onConflict('phone_hash')
    .merge();
  await consumeRateLimit(context, 'codesPerAddress', clientAddress);
}

/** A gateway outage must not use up the day's codes, nor give free guesses. */
async function discardUnsentCode(
  context: Context,
  phone: string,
): Promise<void> {
  const rowCount = await selectCode(context, phone)
    .where({sent_at: context.now, attempt_count: 0})
    .delete();
  if (rowCount > 0) {
    await refundRateLimit(context, 'codesPerPhone', phone);
  }
}

export async function sendSignInCode(
  context: Context,
  codeSender: CodeSender,
  phone: string,
  clientAddress: string,
): Promise<{resendAt: string}> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await runInTransaction(context, transaction =>
    storeCode(transaction, phone, code, clientAddress),
  );
  try {
    await codeSender.sendCode(phone, code);
  } catch (error) {
    await discardUnsentCode(context, phone);
    throw error;
  }
  return {resendAt: getResendTime(context.now).toISOString()};
}

/** Counts one attempt, and locks the code until the transaction ends. */
export async function checkSignInCode(
  context: Context,
  phone: string,
  code: string,
): Promise<void> {
  const cutoff = new Date(
    context.now.getTime() - SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  const row: SignInCodeRow | undefined = await selectCode(context, phone)
    .where('sent_at', '>', cutoff)
    .forUpdate()
    .first();
  if (!row?.code_hash) {
    throw new Refusal('code_expired');
  }
  if (row.attempt_count >= MAX_SIGN_IN_CODE_ATTEMPTS) {
    throw new Refusal('code_attempts_exceeded');
  }
  await selectCode(context, phone).increment('attempt_count');
  if (!row.code_hash.equals(hashCode(context, phone, code))) {
    throw new Refusal('code_incorrect', {keepWrites: true});
  }
}

export async function invalidateSignInCode(
  context: Context,
  phone: string,
): Promise<void> {
  await selectCode(context, phone).update({code_hash: null});
}
