import {skipToken} from '@reduxjs/toolkit/query';
import {isFeatureEnabled, type Feature, type IsoDate} from '@lutong/contract';
import {regionsApi} from '../api/regions';
import {useResource} from './useResource';
import {useCurrentUser, useIsOnline} from './useStore';

/** What an action needs besides a connection, which every action needs. */
export interface Gate {
  needsVerification?: boolean;
  /** Checked once `region` is known. */
  feature?: Feature;
  region?: string;
  /** Passed on to Locations when the user is sent to an office. */
  dueDate?: IsoDate;
}

export type ActionBlocker = 'offline' | 'not_verified' | 'region_disabled';

/** The one place that decides why an action is unavailable. Null means available. */
export function useActionBlocker({
  needsVerification,
  feature,
  region,
}: Gate): ActionBlocker | null {
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const switches = useResource(
    regionsApi.listRegionFeatures,
    feature && region ? {query: {region}} : skipToken,
  ).data?.items;

  if (needsVerification && user?.verification !== 'verified') {
    return 'not_verified';
  }
  if (
    switches &&
    feature &&
    region &&
    !isFeatureEnabled(switches, feature, region)
  ) {
    return 'region_disabled';
  }
  return isOnline ? null : 'offline';
}
