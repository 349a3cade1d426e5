import {
  findDeferral,
  getDeferralEligibility,
  getDueDate,
  isWithinRange,
  OBLIGATION_BY_KIND,
  type DeferralKind,
  type DeferralRequest,
  type IsoDate,
  type Licence,
} from '@lutong/contract';
import type {DeferralApplicationRow} from '../../db/rows/applications';
import type {Context} from '../common/context';
import {Refusal} from '../common/refusal';
import {readLicence} from './targets';

/** Why `requestedDate` cannot be granted on `today`, or null. */
export function findDeferralRefusal(
  licence: Licence,
  kind: DeferralKind,
  requestedDate: IsoDate,
  today: IsoDate,
): Refusal | null {
  const eligibility = getDeferralEligibility(
    licence,
    OBLIGATION_BY_KIND[kind],
    today,
  );
  switch (eligibility.status) {
    case 'revoked':
      return new Refusal('licence_revoked');
    case 'not_required':
      return new Refusal('deferral_not_required');
    case 'no_date_left':
      return new Refusal('deferral_no_date_left');
    case 'not_open':
      return new Refusal('deferral_not_open', {
        details: {opensOn: eligibility.opensOn},
      });
    case 'eligible': {
      const {earliest, latest} = eligibility.range;
      return isWithinRange(requestedDate, eligibility.range)
        ? null
        : new Refusal('validation_failed', {
            message: `requestedDate: Choose a date from ${earliest} to ${latest}`,
            fields: {requestedDate: 'date_out_of_range'},
            details: {earliest, latest},
          });
    }
  }
}

/** The due date before the deferrals in force. */
function getOriginalDate(licence: Licence, kind: DeferralKind): IsoDate | null {
  const obligation = OBLIGATION_BY_KIND[kind];
  return (
    findDeferral(licence, obligation)?.originalDate ??
    getDueDate(licence, obligation)
  );
}

/** Applies the deferral rules, and returns the columns that only deferrals have. */
export async function prepareDeferral(
  context: Context,
  {kind, targetId, requestedDate, note, draftId}: DeferralRequest,
): Promise<Record<string, string | null>> {
  const licence = await readLicence(context, targetId);
  const refusal = findDeferralRefusal(
    licence,
    kind,
    requestedDate,
    context.today,
  );
  if (refusal) {
    throw refusal;
  }
  return {
    draft_id: draftId ?? null,
    note: note || null,
    original_date: getOriginalDate(licence, kind),
    due_date: getDueDate(licence, OBLIGATION_BY_KIND[kind]),
    requested_date: requestedDate,
  };
}

/** The grant lies over the registry's row, which stays as it was imported. */
export async function grantDeferral(
  context: Context,
  application: DeferralApplicationRow,
): Promise<void> {
  const licence = await readLicence(context, application.target_id);
  await context.db('licence_deferrals').insert({
    licence_id: licence.id,
    obligation: OBLIGATION_BY_KIND[application.kind],
    original_date: getOriginalDate(licence, application.kind),
    deferred_until: application.requested_date,
    granted_at: context.now,
  });
}
