import type {IsoDate} from '../common/dates';
import {
  MAX_LICENCE_POINTS,
  OBLIGATIONS,
  type Deferral,
  type Licence,
  type LicenceStatus,
  type Obligation,
} from './schemas';

const DUE_DATE_FIELDS = {
  renewal: 'validUntil',
  review: 'reviewDue',
  medical: 'medicalDue',
} as const;

export function getDueDate(
  licence: Licence,
  obligation: Obligation,
): IsoDate | null {
  return licence[DUE_DATE_FIELDS[obligation]];
}

export function findDeferral(
  licence: Licence,
  obligation: Obligation,
): Deferral | undefined {
  return licence.deferrals.find(row => row.obligation === obligation);
}

/** A deferral moves the due date, but not the date printed on the card. */
export function getPrintedExpiryDate(licence: Licence): IsoDate | null {
  return findDeferral(licence, 'renewal')?.originalDate ?? licence.validUntil;
}

export function getLicenceStatus(
  licence: Licence,
  today: IsoDate,
): LicenceStatus {
  if (licence.status === 'revoked' || licence.status === 'suspended') {
    return licence.status;
  }
  const expiryDate = getPrintedExpiryDate(licence);
  return expiryDate !== null && expiryDate < today ? 'expired' : 'valid';
}

/**
 * The last of `grants` (oldest first) stays in force until the registry shows
 * no date, or a later date that was never granted here.
 */
function findDeferralInForce(
  grants: Deferral[],
  registryDate: IsoDate | null,
): Deferral | null {
  const latest = grants[grants.length - 1];
  if (!latest || registryDate === null) {
    return null;
  }
  const isGrantedDate = grants.some(
    grant =>
      grant.originalDate === latest.originalDate &&
      grant.deferredUntil === registryDate,
  );
  return isGrantedDate || registryDate <= latest.originalDate ? latest : null;
}

/** Overlays every deferral granted here, oldest first, on the registry's row. */
export function applyDeferrals(
  registryLicence: Omit<Licence, 'deferrals'>,
  grants: Deferral[],
  today: IsoDate,
): Licence {
  const licence: Licence = {...registryLicence, deferrals: []};
  for (const obligation of OBLIGATIONS) {
    const deferral = findDeferralInForce(
      grants.filter(grant => grant.obligation === obligation),
      getDueDate(licence, obligation),
    );
    if (deferral) {
      licence.deferrals.push(deferral);
      licence[DUE_DATE_FIELDS[obligation]] = deferral.deferredUntil;
    }
  }
  licence.status = getLicenceStatus(licence, today);
  return licence;
}

export type DrivingVerdict =
  | {answer: 'yes'; reason: 'valid'}
  | {answer: 'uncertain'; reason: 'review_overdue' | 'medical_overdue'}
  | {
      answer: 'no';
      reason: 'revoked' | 'suspended' | 'deferred' | 'expired' | 'points_full';
    };

export function getDrivingVerdict(
  licence: Licence,
  today: IsoDate,
): DrivingVerdict {
  const status = getLicenceStatus(licence, today);
  if (status === 'revoked' || status === 'suspended') {
    return {answer: 'no', reason: status};
  }
  // Order 162, article 75: no driving during a deferral of any kind.
  if (licence.deferrals.length > 0) {
    return {answer: 'no', reason: 'deferred'};
  }
  if (status === 'expired') {
    return {answer: 'no', reason: status};
  }
  if (licence.pointsUsed >= MAX_LICENCE_POINTS) {
    return {answer: 'no', reason: 'points_full'};
  }
  if (licence.reviewDue !== null && licence.reviewDue < today) {
    return {answer: 'uncertain', reason: 'review_overdue'};
  }
  if (licence.medicalDue !== null && licence.medicalDue < today) {
    return {answer: 'uncertain', reason: 'medical_overdue'};
  }
  return {answer: 'yes', reason: 'valid'};
}
