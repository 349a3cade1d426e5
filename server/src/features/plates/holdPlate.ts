import {DAY_MS, PLATE_HOLD_DAYS, type PlateCandidate} from '@lutong/contract';
import type {PlateCandidateRow} from '../../db/rows/plates';
import type {AccountContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {expireCandidates, releaseOffers, toPlateCandidate} from './candidates';
import {lockInvoice, requirePickAllowed} from './invoices';
import {readPlatePick} from './platePick';

export async function holdPlate(
  context: AccountContext,
  invoiceId: string,
  candidateId: string,
): Promise<PlateCandidate> {
  const {db, now} = context;
  const invoice = await lockInvoice(context, invoiceId);
  const {vin} = invoice;
  const {hold} = await readPlatePick(context, invoice);
  if (hold?.id === candidateId) {
    return hold;
  }
  if (hold) {
    throw new Refusal('plate_already_held');
  }
  await requirePickAllowed(context, invoice);
  await expireCandidates(context, query => query.where({vin}));
  const [row] = await db<PlateCandidateRow>('plate_candidates')
    .where({id: candidateId, vin, state: 'offered'})
    .update({
      state: 'held',
      held_until: new Date(now.getTime() + PLATE_HOLD_DAYS * DAY_MS),
      updated_at: now,
    })
    .returning('*');
  if (!row) {
    throw new Refusal('plate_not_offered');
  }
  await releaseOffers(context, vin);
  return toPlateCandidate(row, context);
}
