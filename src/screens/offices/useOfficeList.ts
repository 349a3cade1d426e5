import {useEffect, useMemo} from 'react';
import {MINUTE_MS, resolveRegion, type LocationDetail} from '@lutong/contract';
import {useRegions} from '../../hooks/useRegions';
import type {PagedResource} from '../../hooks/useResource';
import {useServerTime} from '../../hooks/useServerTime';
import {
  useCurrentUser,
  useSavedHome,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks/useStore';
import {officesLoaded} from '../../store/savedOffices';
import {
  filterSavedOffices,
  matchesDay,
  type OfficeFilters,
} from './officeFilters';
import {
  buildEntries,
  hasNearbyOffice,
  sortByDistance,
  sortByRegion,
  type OfficeEntry,
} from './officeOrder';
import {useOfficeQuery} from './useOfficeQuery';
import type {UserPosition} from './usePosition';

interface SortedOffices extends PagedResource<LocationDetail> {
  isByRegion: boolean;
  /** The position is known, but no office is near it. */
  isFar: boolean;
}

export interface OfficeList
  extends PagedResource<OfficeEntry>, Omit<SortedOffices, 'data'> {
  officesOnAnyDay: LocationDetail[];
  nowMs: number;
}

function useOwnRegions(): string[] {
  const homeRegion = useCurrentUser()?.homeRegion;
  const home = useSavedHome();
  return useMemo(() => {
    const regions = [
      homeRegion,
      home?.licence?.issueRegion,
      ...(home?.vehicles ?? []).map(vehicle => vehicle.registrationRegion),
    ];
    return [...new Set(regions)].filter(region => region !== undefined);
  }, [homeRegion, home]);
}

/** The live list, which it saves, or the saved one while loading or offline. */
function useSortedOffices(
  {business, region}: OfficeFilters,
  position: UserPosition | undefined,
): SortedOffices {
  const dispatch = useStoreDispatch();
  const saved = useStoreSelector(state => state.savedOffices);
  const offsetMs = useStoreSelector(state => state.clock.offsetMs);
  const ownRegions = useOwnRegions();
  const {loaded: live, ...query} = useOfficeQuery(
    {business, region},
    position,
    ownRegions,
  );
  const loaded = useMemo(
    () => live ?? filterSavedOffices(saved, {business, region}),
    [live, saved, business, region],
  );
  const isFar = Boolean(
    position && loaded && !region && !hasNearbyOffice(loaded.offices, position),
  );
  const origin = isFar ? undefined : position;
  const sorted = useMemo(
    () =>
      loaded && {
        ...loaded,
        offices: origin
          ? sortByDistance(loaded.offices, origin)
          : sortByRegion(loaded.offices, ownRegions),
      },
    [loaded, origin, ownRegions],
  );

  useEffect(() => {
    if (live && sorted) {
      dispatch(officesLoaded(sorted));
    }
  }, [dispatch, live, sorted]);

  return {
    ...query,
    data: useMemo(
      () => sorted?.offices.map(row => ({...row, calendar: sorted.calendar})),
      [sorted],
    ),
    updatedAt: loaded && loaded.loadedAt + offsetMs,
    isByRegion: !origin,
    // A saved list may simply lack the offices near a new position.
    isFar: isFar && live !== undefined,
  };
}

export function useOfficeList(
  {business, region, day}: OfficeFilters,
  position: UserPosition | undefined,
): OfficeList {
  const {cities} = useRegions();
  const nowMs = Math.floor(useServerTime() / MINUTE_MS) * MINUTE_MS;
  const {data: offices, ...list} = useSortedOffices(
    {business, region: region && resolveRegion(region, cities)},
    position,
  );
  const entries = useMemo(
    () =>
      offices &&
      buildEntries(
        offices.filter(office => matchesDay(office, day, nowMs)),
        position,
        list.isByRegion,
        cities,
      ),
    [offices, day, nowMs, position, list.isByRegion, cities],
  );
  return {...list, data: entries, officesOnAnyDay: offices ?? [], nowMs};
}
