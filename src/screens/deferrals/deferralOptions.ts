import {
  findDeferral,
  getDeferralEligibility,
  getDeferralKind,
  getDueDate,
  type Application,
  type Deferral,
  type DeferralEligibility,
  type IsoDate,
  type Licence,
  type Obligation,
  type Vehicle,
} from '@lutong/contract';
import type {Gate} from '../../hooks/useActionBlocker';

export interface DeferralOverview {
  licence: Licence | null;
  vehicles: Vehicle[];
  openApplications: Application[];
  /** From the list of applications, or from Home when that never loaded. */
  openRequests: Pick<Application, 'id' | 'kind'>[];
  today: IsoDate;
}

/** Where one obligation stands. An open application overrides its eligibility. */
export type DeferralOption = {
  obligation: Obligation;
  dueDate: IsoDate | null;
  deferral: Deferral | undefined;
} & (DeferralEligibility | {status: 'in_progress'; applicationId: string});

export function getDeferralOption(
  {openRequests, today}: DeferralOverview,
  licence: Licence,
  obligation: Obligation,
): DeferralOption {
  const application = openRequests.find(
    ({kind}) => kind === getDeferralKind(obligation),
  );
  return {
    obligation,
    dueDate: getDueDate(licence, obligation),
    deferral: findDeferral(licence, obligation),
    ...(application
      ? {status: 'in_progress', applicationId: application.id}
      : getDeferralEligibility(licence, obligation, today)),
  };
}

export function getDeferralGate(
  licence: Licence,
  dueDate?: IsoDate | null,
): Gate {
  return {
    needsVerification: true,
    feature: 'deferrals',
    region: licence.issueRegion,
    dueDate: dueDate ?? undefined,
  };
}
