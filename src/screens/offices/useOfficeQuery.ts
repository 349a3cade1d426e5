import {useMemo} from 'react';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  formatCoordinates,
  type Coordinates,
  type RequestInput,
} from '@lutong/contract';
import {toApiError} from '../../api/apiError';
import {officesApi} from '../../api/offices';
import type {PagedResource} from '../../hooks/useResource';
import type {LoadedOffices} from '../../store/savedOffices';
import type {OfficeFilters} from './officeFilters';
import {hasNearbyOffice} from './officeOrder';

// About 1 km. The server never receives a finer position.
const SENT_POSITION_DECIMAL_COUNT = 2;

interface OfficeQuery extends Omit<PagedResource<never>, 'data' | 'updatedAt'> {
  loaded: LoadedOffices | undefined;
}

function useOfficePages(
  query: RequestInput<'listLocations'>['query'] | undefined,
): OfficeQuery {
  const result = officesApi.listLocationPages.useInfiniteQuery(
    query ? {query} : skipToken,
  );
  const {currentData, fulfilledTimeStamp = 0, hasNextPage, isFetching} = result;
  const loaded = useMemo(
    () =>
      currentData && {
        offices: currentData.pages.flatMap(page => page.items),
        calendar: currentData.pages[0]?.calendar ?? [],
        loadedAt: fulfilledTimeStamp,
      },
    [currentData, fulfilledTimeStamp],
  );
  return {
    loaded,
    error: isFetching ? undefined : toApiError(result.error),
    refresh: result.refetch,
    hasNextPage,
    loadNextPage() {
      if (hasNextPage && !isFetching) {
        result.fetchNextPage();
      }
    },
  };
}

/** Requests the nearest offices where it can, and otherwise offices by region. */
export function useOfficeQuery(
  {business, region}: OfficeFilters,
  position: Coordinates | undefined,
  ownRegions: string[],
): OfficeQuery {
  const origin = region ? undefined : position;
  const nearest = useOfficePages(
    origin && {
      business,
      near: formatCoordinates(origin, SENT_POSITION_DECIMAL_COUNT),
    },
  );
  const isByRegion =
    !origin ||
    (nearest.loaded && !hasNearbyOffice(nearest.loaded.offices, origin));
  const first = ownRegions.join(',') || undefined;
  const regional = useOfficePages(
    isByRegion ? {business, ...(region ? {region} : {first})} : undefined,
  );
  return isByRegion ? regional : nearest;
}
