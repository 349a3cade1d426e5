import {useState} from 'react';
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
import {applicationsApi} from '../../api/applications';
import {homeApi} from '../../api/home';
import type {Gate} from '../../hooks/useActionBlocker';
import {
  usePagedResource,
  useResource,
  type Resource,
} from '../../hooks/useResource';
import {useToday} from '../../hooks/useServerTime';

export interface DeferralOverview {
  licence: Licence | null;
  vehicles: Vehicle[];
  openApplications: Application[];
  today: IsoDate;
}

/** Where one obligation stands. An open application overrides its eligibility. */
export type DeferralOption = {
  obligation: Obligation;
  dueDate: IsoDate | null;
  deferral: Deferral | undefined;
} & (DeferralEligibility | {status: 'in_progress'; applicationId: string});

export function useDeferralOverview(): Resource<DeferralOverview> {
  const today = useToday();
  const home = useResource(homeApi.getHome, {});
  const applications = usePagedResource(applicationsApi.listApplications, {
    query: {filter: 'open'},
  });
  // Without the list the planner still works: the server refuses a second request.
  // The failure is kept during a retry, which would otherwise unmount the form.
  const [hasListFailed, setHasListFailed] = useState(false);
  if (applications.error && !hasListFailed) {
    setHasListFailed(true);
  }
  const openApplications =
    applications.data ?? (hasListFailed ? [] : undefined);

  return {
    data: home.data &&
      openApplications && {...home.data, openApplications, today},
    updatedAt: home.updatedAt,
    error: home.error ?? applications.error,
    refresh: () => Promise.all([home.refresh(), applications.refresh()]),
  };
}

export function getDeferralOption(
  {openApplications, today}: DeferralOverview,
  licence: Licence,
  obligation: Obligation,
): DeferralOption {
  const application = openApplications.find(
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
