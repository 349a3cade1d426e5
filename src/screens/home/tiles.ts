import type {TFunction} from 'i18next';
import {
  getDeferralEligibility,
  getLicenceStatus,
  getRegionName,
  OBLIGATIONS,
  type Feature,
  type Home,
  type IsoDate,
} from '@lutong/contract';
import type {IconName} from '../../components';
import type {Language} from '../../i18n';
import type {Tone} from '../../theme/colors';

interface FactInput {
  home: Home;
  today: IsoDate;
  language: Language;
  t: TFunction;
}

export interface Tile {
  route:
    | 'Vehicles'
    | 'Licence'
    | 'Violations'
    | 'Exams'
    | 'PlatePick'
    | 'Replacement'
    | 'Deferrals'
    | 'Locations';
  /** Null for Locations, which no region switches off. */
  feature: Feature | null;
  icon: IconName;
  tone: Tone;
  formatFact(input: FactInput): string;
}

function formatLicenceFact({home: {licence}, today, t}: FactInput): string {
  if (!licence) {
    return t('home.facts.noLicence');
  }
  const status = getLicenceStatus(licence, today);
  return status === 'valid'
    ? t('home.facts.points', {count: licence.pointsUsed})
    : t(`licence.status.${status}`);
}

function formatViolationsFact({
  home: {violations, vehicles},
  t,
}: FactInput): string {
  if (violations.unhandledCount > 0) {
    return t('home.facts.unhandled', {count: violations.unhandledCount});
  }
  if (violations.unpaidCount > 0) {
    return t('home.facts.unpaid', {count: violations.unpaidCount});
  }
  return vehicles.length > 0
    ? t('home.facts.noViolations')
    : t('home.facts.needsVehicle');
}

function formatDeferralsFact({
  home: {licence, openBusiness},
  today,
  t,
}: FactInput): string {
  const requestCount = openBusiness.deferrals.length;
  if (requestCount > 0) {
    return t('home.facts.requests', {count: requestCount});
  }
  if (!licence) {
    return t('home.facts.needsLicence');
  }
  if (licence.deferrals.length > 0) {
    return t('home.facts.deferralsInForce', {count: licence.deferrals.length});
  }
  const eligibleCount = OBLIGATIONS.filter(
    obligation =>
      getDeferralEligibility(licence, obligation, today).status === 'eligible',
  ).length;
  return t('home.facts.deferrable', {count: eligibleCount});
}

export const TILES: Tile[] = [
  {
    route: 'Vehicles',
    feature: 'vehicles',
    icon: 'car-outline',
    tone: 'accent',
    formatFact: ({home, t}) =>
      t('home.facts.vehicles', {count: home.vehicles.length}),
  },
  {
    route: 'Licence',
    feature: 'licence',
    icon: 'card-account-details-outline',
    tone: 'success',
    formatFact: formatLicenceFact,
  },
  {
    route: 'Violations',
    feature: 'violations',
    icon: 'cctv',
    tone: 'danger',
    formatFact: formatViolationsFact,
  },
  {
    route: 'Deferrals',
    feature: 'deferrals',
    icon: 'calendar-clock-outline',
    tone: 'warning',
    formatFact: formatDeferralsFact,
  },
  {
    route: 'Locations',
    feature: null,
    icon: 'map-marker-outline',
    tone: 'success',
    formatFact: ({home, language, t}) =>
      t('home.facts.locations', {
        count: home.officeCount,
        region: getRegionName(home.user.homeRegion, [], language),
      }),
  },
  {
    route: 'Exams',
    feature: 'exams',
    icon: 'school-outline',
    tone: 'accent',
    formatFact: ({home, t}) =>
      t('home.facts.exams', {count: home.openBusiness.examCount}),
  },
  {
    route: 'PlatePick',
    feature: 'plate_pick',
    icon: 'card-text-outline',
    tone: 'accent',
    formatFact: ({home, t}) =>
      t('home.facts.plates', {count: home.openBusiness.plateCount}),
  },
  {
    route: 'Replacement',
    feature: 'replacements',
    icon: 'file-replace-outline',
    tone: 'warning',
    formatFact: ({home, t}) =>
      t('home.facts.requests', {count: home.openBusiness.replacementCount}),
  },
];
