import type {RefusalCode} from '@lutong/contract';
import type {AccountContext} from './context';
import {consumeRateLimit, refundRateLimit} from './rateLimits';
import {Refusal} from './refusal';

/** Runs `check` under the daily limit. Only a returned refusal code is counted. */
export async function runRegistryCheck<Row extends object>(
  context: AccountContext,
  check: () => Promise<Row | RefusalCode>,
): Promise<Row> {
  const limitName = 'failedRegistryChecksPerPerson';
  const {personId} = context.account;
  await consumeRateLimit(context, limitName, personId, 'registry_check_limit');
  const outcome = await check();
  if (typeof outcome === 'string') {
    throw new Refusal(outcome, {keepWrites: true});
  }
  await refundRateLimit(context, limitName, personId);
  return outcome;
}
