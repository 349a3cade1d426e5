import {useState} from 'react';
import {applicationsApi} from '../../api/applications';
import {homeApi} from '../../api/home';
import {
  usePagedResource,
  useResource,
  type Resource,
} from '../../hooks/useResource';
import {useToday} from '../../hooks/useServerTime';
import type {DeferralOverview} from './deferralOptions';

export function useDeferralOverview(): Resource<DeferralOverview> {
  const today = useToday();
  const home = useResource(homeApi.getHome, {});
  const applications = usePagedResource(applicationsApi.listApplications, {
    query: {filter: 'open'},
  });
  // Without the list the planner still works, from Home's open deferrals.
  // The failure is kept during a retry, which would otherwise unmount the form.
  const [hasListFailed, setHasListFailed] = useState(false);
  if (applications.error && !hasListFailed) {
    setHasListFailed(true);
  }
  const openApplications =
    applications.data ?? (hasListFailed ? [] : undefined);

  return {
    data: home.data &&
      openApplications && {
        ...home.data,
        openApplications,
        openRequests: applications.data ?? home.data.openBusiness.deferrals,
        today,
      },
    updatedAt: home.updatedAt,
    error: home.error ?? applications.error,
    refresh: () => Promise.all([home.refresh(), applications.refresh()]),
  };
}
