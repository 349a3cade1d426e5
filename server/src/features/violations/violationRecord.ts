import type {PhotoContent, PhotoSize, ViolationDetail} from '@lutong/contract';
import type {PaymentOrderRow} from '../../db/rows/payments';
import type {ViolationRow} from '../../db/rows/registry';
import {getOnlyRow} from '../../db/sql';
import type {AccountContext, Context} from '../common/context';
import {requireFound} from '../common/refusal';
import {readPhoto, toPhotoContent} from '../photos/photos';
import {selectVisibleViolations, toViolation} from './visibleViolations';

export async function getVisibleViolation(
  context: AccountContext,
  violationId: string,
): Promise<ViolationRow> {
  return requireFound(
    await selectVisibleViolations(context).where({id: violationId}).first(),
  );
}

/** Serialises changes to the violation and to its payment orders. */
export async function lockViolation(
  {db}: Context,
  violationId: string,
): Promise<ViolationRow> {
  return getOnlyRow(
    await db<ViolationRow>('violations')
      .where({id: violationId})
      .forNoKeyUpdate(),
  );
}

export async function loadViolationDetail(
  {db}: Context,
  row: ViolationRow,
): Promise<ViolationDetail> {
  const order = await db<PaymentOrderRow>('payment_orders')
    .where({violation_id: row.id})
    // An order that received money outranks a newer one that did not.
    .orderByRaw(
      "status = 'paid' desc, status = 'mismatched' desc, sequence desc",
    )
    .first('status');
  return {...toViolation(row), paymentStatus: order?.status ?? null};
}

export async function getEvidencePhoto(
  context: AccountContext,
  photoId: string,
  size: PhotoSize,
): Promise<PhotoContent> {
  requireFound(
    await selectVisibleViolations(context)
      .whereRaw('? = any(evidence_photo_ids)', [photoId])
      .first('id'),
  );
  return toPhotoContent(await readPhoto(context, photoId, size));
}
