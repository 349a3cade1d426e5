import {
  getDistanceMeters,
  getProvinceCode,
  isWithinRegion,
  resolveRegion,
  type Coordinates,
  type LocationDetail,
  type Region,
  type ServiceLocation,
} from '@lutong/contract';
import type {OfficeDistance} from '../../types/navigation';
import type {UserPosition} from './usePosition';

/** Beyond a day trip, the user's own regions matter more than the distance. */
const MAX_NEARBY_METERS = 300_000;
const MAX_PRECISE_ACCURACY_METERS = 500;

export interface OfficeEntry {
  id: string;
  office: LocationDetail;
  /** The number on the card and on its marker. */
  rank: number;
  distance: OfficeDistance | undefined;
  /** Set on the first office of each region, when the list is in region order. */
  headingRegion: string | undefined;
}

export function hasNearbyOffice(
  offices: Coordinates[],
  position: Coordinates,
): boolean {
  return offices.some(
    office => getDistanceMeters(position, office) <= MAX_NEARBY_METERS,
  );
}

/** Ties are broken by region and name, so a saved list keeps the live list's order. */
function sortOffices(
  offices: ServiceLocation[],
  getSortKey: (office: ServiceLocation) => number,
): ServiceLocation[] {
  return offices
    .map(office => ({
      office,
      key: getSortKey(office),
      tieKey: office.region + office.name + office.id,
    }))
    .sort(
      (first, second) =>
        first.key - second.key || (first.tieKey < second.tieKey ? -1 : 1),
    )
    .map(({office}) => office);
}

export function sortByDistance(
  offices: ServiceLocation[],
  position: Coordinates,
): ServiceLocation[] {
  return sortOffices(offices, office => getDistanceMeters(position, office));
}

/** `ownRegions` first, then the rest of their provinces, then by code. */
export function sortByRegion(
  offices: ServiceLocation[],
  ownRegions: string[],
): ServiceLocation[] {
  const preferred = [...ownRegions, ...ownRegions.map(getProvinceCode)];
  return sortOffices(offices, ({region}) => {
    const index = preferred.findIndex(parent => isWithinRegion(region, parent));
    return index === -1 ? preferred.length : index;
  });
}

export function buildEntries(
  offices: LocationDetail[],
  position: UserPosition | undefined,
  isByRegion: boolean,
  cities: Region[],
): OfficeEntry[] {
  const regions = offices.map(({region}) => resolveRegion(region, cities));
  return offices.map((office, index) => ({
    id: office.id,
    office,
    rank: index + 1,
    distance: position && {
      meters: getDistanceMeters(position, office),
      isApproximate: position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS,
    },
    headingRegion:
      isByRegion && regions[index] !== regions[index - 1]
        ? regions[index]
        : undefined,
  }));
}
