import type {Knex} from 'knex';
import {getProvinceCode, HOUR_MS, PLATE_OFFER_HOURS} from '@lutong/contract';
import type {InvoiceRow} from '../../db/rows/plates';
import type {Context} from '../common/context';
import {expireCandidates} from './candidates';

interface OfferRequest {
  invoice: InvoiceRow;
  count: number;
  pattern?: string;
  /** Restricts the rows of `plate_pool` that may be offered. */
  filter?: Knex.QueryCallback;
}

interface PoolRange {
  region: string;
  minRandomKey: number;
}

/** Unlike LIKE with a leading wildcard, this uses an index. */
function filterByPattern(region: string, pattern: string): Knex.QueryCallback {
  return query => {
    query.whereRaw(
      'list_serial_tokens(region, substr(number, 3)) @> list_serial_tokens(?, ?)',
      [region, pattern],
    );
  };
}

/** The city's pool, then its province's: each from a random key, then from its start. */
function listPoolRanges(invoiceRegion: string): PoolRange[] {
  const regions = new Set([invoiceRegion, getProvinceCode(invoiceRegion)]);
  return [...regions].flatMap(region => [
    {region, minRandomKey: Math.random()},
    {region, minRandomKey: 0},
  ]);
}

function lockFreeNumbers(
  {db, now}: Context,
  {invoice, count, pattern, filter = () => {}}: OfferRequest,
  {region, minRandomKey}: PoolRange,
): Promise<string[]> {
  const reservation = db('plate_candidates')
    .whereRaw('number = pool.number and plate_type = pool.plate_type')
    .whereIn('state', ['offered', 'held'])
    .where('held_until', '>', now);
  return db('plate_pool as pool')
    .where({region, plate_type: invoice.plate_type})
    .where('random_key', '>=', minRandomKey)
    .where(filter)
    .where(pattern ? filterByPattern(region, pattern) : {})
    .whereNotExists(reservation)
    .orderBy('random_key')
    .limit(count)
    .forUpdate()
    .skipLocked()
    .pluck('number');
}

/** The unique index drops any number that was reserved since it was read. */
async function insertOffers(
  context: Context,
  {vin, plate_type, region, buyer_person_id}: InvoiceRow,
  numbers: string[],
): Promise<string[]> {
  const {db, now} = context;
  await expireCandidates(context, query =>
    query.where({plate_type}).whereIn('number', numbers),
  );
  const offer = {
    person_id: buyer_person_id,
    vin,
    plate_type,
    region,
    state: 'offered',
    held_until: new Date(now.getTime() + PLATE_OFFER_HOURS * HOUR_MS),
    updated_at: now,
  };
  const rows = await db('plate_candidates')
    .insert(numbers.map(number => ({...offer, number})))
    .onConflict()
    .ignore()
    .returning('number');
  return rows.map(row => row.number);
}

/** Reserves up to `request.count` free numbers at random, and returns them. */
export async function offerNumbers(
  context: Context,
  request: OfferRequest,
): Promise<string[]> {
  const offered: string[] = [];
  for (const range of listPoolRanges(request.invoice.region)) {
    const count = request.count - offered.length;
    if (count === 0) {
      break;
    }
    const numbers = await lockFreeNumbers(context, {...request, count}, range);
    if (numbers.length > 0) {
      offered.push(...(await insertOffers(context, request.invoice, numbers)));
    }
  }
  return offered;
}
