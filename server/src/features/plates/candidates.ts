import type {Knex} from 'knex';
import {
  getCandidateState,
  PAGE_SIZE,
  type PlateCandidate,
} from '@lutong/contract';
import type {PlateCandidateRow} from '../../db/rows/plates';
import type {AccountContext, Context} from '../common/context';

export function toPlateCandidate(
  row: PlateCandidateRow,
  {account, now}: AccountContext,
): PlateCandidate {
  const heldUntil = row.held_until.toISOString();
  return {
    id: row.id,
    userId: account.id,
    region: row.region,
    number: row.number,
    plateType: row.plate_type,
    vin: row.vin,
    heldUntil,
    state: getCandidateState({state: row.state, heldUntil}, now.getTime()),
    endReason: row.end_reason,
  };
}

export async function listPlateHolds(
  context: AccountContext,
): Promise<PlateCandidate[]> {
  const {db, account} = context;
  // An unverified account may have claimed another person's ID number.
  if (account.verification !== 'verified') {
    return [];
  }
  const rows = await db<PlateCandidateRow>('plate_candidates')
    .where({person_id: account.personId})
    .whereNot({state: 'offered'})
    .orderBy('held_until', 'desc')
    .limit(PAGE_SIZE);
  return rows.map(row => toPlateCandidate(row, context));
}

/** Frees the numbers of the offers and holds in `scope` that are past `held_until`. */
export async function expireCandidates(
  {db, now}: Context,
  scope: Knex.QueryCallback = () => {},
): Promise<number> {
  const overdue = db('plate_candidates')
    .where(scope)
    .where('held_until', '<=', now);
  const offerCount = await overdue.clone().where({state: 'offered'}).delete();
  const holdCount = await overdue
    .clone()
    .where({state: 'held'})
    .update({state: 'expired', updated_at: now});
  return offerCount + holdCount;
}

export async function releaseOffers(
  {db}: Context,
  vin: string,
  keptNumbers: string[] = [],
): Promise<void> {
  await db('plate_candidates')
    .where({vin, state: 'offered'})
    .whereNotIn('number', keptNumbers)
    .delete();
}
