import {isFeatureEnabled} from '../regions/rules';
import type {Feature} from '../regions/schemas';
import type {Home} from './schemas';

type HomeRecords = Omit<Home, 'regionFeatures'>;

/** The regions of the records that `feature` acts on, else the home region. */
function listRelevantRegions(home: HomeRecords, feature: Feature): string[] {
  const vehicleRegions = home.vehicles.map(row => row.registrationRegion);
  const licenceRegions = home.licence ? [home.licence.issueRegion] : [];
  const regionsByFeature: Record<Feature, string[]> = {
    vehicles: vehicleRegions,
    licence: licenceRegions,
    violations: home.violations.regions,
    exams: licenceRegions,
    plate_pick: home.invoiceRegions,
    plate_custom: home.invoiceRegions,
    replacements: [...vehicleRegions, ...licenceRegions],
    deferrals: licenceRegions,
  };
  const regions = regionsByFeature[feature];
  return regions.length > 0 ? regions : [home.user.homeRegion];
}

export function isTileEnabled(home: Home, feature: Feature): boolean {
  return listRelevantRegions(home, feature).some(region =>
    isFeatureEnabled(home.regionFeatures, feature, region),
  );
}

/** A region to name when `feature` is off in every relevant one. */
export function findDisabledRegion(
  home: Home,
  feature: Feature,
): string | undefined {
  return isTileEnabled(home, feature)
    ? undefined
    : listRelevantRegions(home, feature)[0];
}
