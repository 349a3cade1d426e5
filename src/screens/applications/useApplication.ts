import {skipToken} from '@reduxjs/toolkit/query';
import type {Application} from '@lutong/contract';
import {applicationsApi} from '../../api/applications';
import {
  usePagedResource,
  useResource,
  type Resource,
} from '../../hooks/useResource';
import {useIsOnline} from '../../hooks/useStore';

/** Offline, the saved list stands in when it is newer than the saved detail. */
export function useApplication(id: string): Resource<Application> {
  const isOnline = useIsOnline();
  const detail = useResource(applicationsApi.getApplication, {params: {id}});
  const list = usePagedResource(
    applicationsApi.listApplications,
    isOnline ? skipToken : {query: {}},
  );
  const listed = list.data?.find(application => application.id === id);
  const isListNewer = (list.updatedAt ?? 0) > (detail.updatedAt ?? 0);
  return listed && isListNewer
    ? {...detail, data: listed, updatedAt: list.updatedAt}
    : detail;
}
