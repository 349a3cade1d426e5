import {
  MAX_PLATE_REFRESHES_PER_DAY,
  PLATE_CANDIDATE_COUNT,
  type InvoiceLookup,
  type IsoDate,
  type PlatePick,
} from '@lutong/contract';
import type {InvoiceRow, PlateCandidateRow} from '../../db/rows/plates';
import type {AccountContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {toPlateCandidate} from './candidates';
import {lockInvoiceByNumber, requirePickAllowed} from './invoices';
import {offerNumbers} from './offerNumbers';

export function countRefreshes(invoice: InvoiceRow, today: IsoDate): number {
  return invoice.refresh_date === today ? invoice.refresh_count : 0;
}

export async function readPlatePick(
  context: AccountContext,
  invoice: InvoiceRow,
): Promise<PlatePick> {
  const {db, today, account} = context;
  const rows = await db<PlateCandidateRow>('plate_candidates')
    .where({vin: invoice.vin, person_id: account.personId})
    .orderBy('number');
  const candidates = rows.map(row => toPlateCandidate(row, context));
  return {
    id: invoice.id,
    vin: invoice.vin,
    model: invoice.model,
    region: invoice.region,
    plateType: invoice.plate_type,
    candidates: candidates.filter(({state}) => state === 'offered'),
    hold: candidates.find(({state}) => state === 'held') ?? null,
    refreshesLeft: MAX_PLATE_REFRESHES_PER_DAY - countRefreshes(invoice, today),
  };
}

/** Offers the last numbers again where they are still free, and new ones for the rest. */
async function restoreOffers(
  context: AccountContext,
  invoice: InvoiceRow,
): Promise<void> {
  const restored = await offerNumbers(context, {
    invoice,
    count: invoice.last_offered_numbers.length,
    filter: query => query.whereIn('number', invoice.last_offered_numbers),
  });
  const added = await offerNumbers(context, {
    invoice,
    count: PLATE_CANDIDATE_COUNT - restored.length,
  });
  const numbers = [...restored, ...added];
  if (numbers.length === 0) {
    throw new Refusal('plates_exhausted', {details: {region: invoice.region}});
  }
  await context
    .db('invoices')
    .where({id: invoice.id})
    .update({last_offered_numbers: numbers});
}

export async function openPlatePick(
  context: AccountContext,
  lookup: InvoiceLookup,
): Promise<PlatePick> {
  const invoice = await lockInvoiceByNumber(context, lookup);
  const pick = await readPlatePick(context, invoice);
  if (pick.hold) {
    return pick;
  }
  await requirePickAllowed(context, invoice);
  if (pick.candidates.length > 0) {
    return pick;
  }
  await restoreOffers(context, invoice);
  return readPlatePick(context, invoice);
}
