import {
  createPatternSearchSchema,
  PLATE_CANDIDATE_COUNT,
  type PlatePick,
} from '@lutong/contract';
import type {InvoiceRow} from '../../db/rows/plates';
import type {AccountContext} from '../common/context';
import {parseOrRefuse, Refusal} from '../common/refusal';
import {requireFeatureEnabled} from '../regions/regions';
import {releaseOffers} from './candidates';
import {lockInvoice, requirePickAllowed} from './invoices';
import {offerNumbers} from './offerNumbers';
import {countRefreshes, readPlatePick} from './platePick';

async function offerRandomNumbers(
  context: AccountContext,
  invoice: InvoiceRow,
): Promise<string[]> {
  const numbers = await offerNumbers(context, {
    invoice,
    count: PLATE_CANDIDATE_COUNT,
    filter: query => query.whereNotIn('number', invoice.last_offered_numbers),
  });
  if (numbers.length === 0) {
    throw new Refusal('plates_exhausted', {details: {region: invoice.region}});
  }
  return numbers;
}

async function offerMatchingNumbers(
  context: AccountContext,
  invoice: InvoiceRow,
  patternText: string,
): Promise<string[]> {
  await requireFeatureEnabled(context, 'plate_custom', invoice.region);
  const {pattern} = parseOrRefuse(
    createPatternSearchSchema(invoice.plate_type),
    {pattern: patternText},
  );
  // Released first, so that a number already on offer to this VIN can match.
  await releaseOffers(context, invoice.vin);
  const numbers = await offerNumbers(context, {
    invoice,
    count: PLATE_CANDIDATE_COUNT,
    pattern,
  });
  if (numbers.length === 0) {
    throw new Refusal('pattern_unmatched');
  }
  return numbers;
}

/** A refusal rolls the transaction back, which keeps the candidates and the count. */
export async function refreshCandidates(
  context: AccountContext,
  invoiceId: string,
  pattern: string | undefined,
): Promise<PlatePick> {
  const {db, today} = context;
  const invoice = await lockInvoice(context, invoiceId);
  await requirePickAllowed(context, invoice);
  const {hold, refreshesLeft} = await readPlatePick(context, invoice);
  if (hold) {
    throw new Refusal('plate_already_held');
  }
  if (refreshesLeft <= 0) {
    throw new Refusal('plate_refresh_limit');
  }
  const numbers = await (pattern === undefined
    ? offerRandomNumbers(context, invoice)
    : offerMatchingNumbers(context, invoice, pattern));
  await releaseOffers(context, invoice.vin, numbers);
  const changes = {
    last_offered_numbers: numbers,
    refresh_date: today,
    refresh_count: countRefreshes(invoice, today) + 1,
  };
  await db('invoices').where({id: invoiceId}).update(changes);
  return readPlatePick(context, {...invoice, ...changes});
}
