import type {IsoDate} from '../common/dates';
import {getLicenceStatus} from '../licence/rules';
import {MAX_LICENCE_POINTS, type Licence} from '../licence/schemas';
import type {RefusalCode} from '../refusals';
import type {Violation, ViolationDetail} from './schemas';

export function findHandlingRefusal(
  violation: Pick<Violation, 'state' | 'points'>,
  licence: Licence | null,
  today: IsoDate,
): RefusalCode | null {
  if (violation.state !== 'unhandled') {
    return 'violation_already_handled';
  }
  if (!licence) {
    return 'driver_licence_required';
  }
  if (getLicenceStatus(licence, today) !== 'valid') {
    return 'driver_licence_invalid';
  }
  return licence.pointsUsed + violation.points > MAX_LICENCE_POINTS
    ? 'points_limit'
    : null;
}

/** A warning has no fine, so nothing is left to do once it is handled. */
export function isHandledWarning({
  state,
  fine,
}: Pick<Violation, 'state' | 'fine'>): boolean {
  return state !== 'unhandled' && fine === 0;
}

export function findPaymentRefusal(
  violation: Pick<ViolationDetail, 'state' | 'fine' | 'paymentStatus'>,
): RefusalCode | null {
  if (violation.state === 'unhandled') {
    return 'violation_not_handled';
  }
  if (violation.state === 'paid' || isHandledWarning(violation)) {
    return 'nothing_to_pay';
  }
  if (violation.paymentStatus === 'pending') {
    return 'payment_pending';
  }
  return violation.paymentStatus === 'mismatched' ? 'payment_mismatched' : null;
}
