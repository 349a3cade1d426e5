import type {Obligation} from '../licence/schemas';

export const DEFERRAL_KINDS = [
  'defer_renewal',
  'defer_review',
  'defer_medical',
] as const;
export type DeferralKind = (typeof DEFERRAL_KINDS)[number];

export const REPLACEMENT_KINDS = [
  'reissue_cert',
  'reissue_plate',
  'reissue_licence',
  'reissue_sticker',
] as const;
export type ReplacementKind = (typeof REPLACEMENT_KINDS)[number];

export const APPLICATION_KINDS = [
  ...REPLACEMENT_KINDS,
  ...DEFERRAL_KINDS,
] as const;
export type ApplicationKind = (typeof APPLICATION_KINDS)[number];

export const OBLIGATION_BY_KIND: Record<DeferralKind, Obligation> = {
  defer_renewal: 'renewal',
  defer_review: 'review',
  defer_medical: 'medical',
};

export function getDeferralKind(obligation: Obligation): DeferralKind {
  return `defer_${obligation}`;
}

export function isDeferralKind(kind: ApplicationKind): kind is DeferralKind {
  return kind in OBLIGATION_BY_KIND;
}

/** The type of record that an application's `targetId` names. */
export function getTargetType(kind: ApplicationKind): 'licence' | 'vehicle' {
  return isDeferralKind(kind) || kind === 'reissue_licence'
    ? 'licence'
    : 'vehicle';
}
