import {findProvince, getProvinceCode} from './provinces';
import type {Feature, Region, RegionFeature} from './schemas';

/** A city's switch overrides its province's. No switch means disabled. */
export function isFeatureEnabled(
  switches: RegionFeature[],
  feature: Feature,
  region: string,
): boolean {
  const findSwitch = (code: string): RegionFeature | undefined =>
    switches.find(row => row.feature === feature && row.region === code);
  const match = findSwitch(region) ?? findSwitch(getProvinceCode(region));
  return match?.enabled ?? false;
}

/** True when `parent` is `region` itself or its province. */
export function isWithinRegion(region: string, parent: string): boolean {
  return region === parent || getProvinceCode(region) === parent;
}

/** A code that is not among `cities` falls under its province. */
export function resolveRegion(code: string, cities: Region[]): string {
  return cities.some(city => city.code === code) ? code : getProvinceCode(code);
}

/** A code that is not among `cities` takes its province's name. */
export function getRegionName(
  code: string,
  cities: Region[],
  language: 'en' | 'zh',
): string {
  const region = cities.find(city => city.code === code) ?? findProvince(code);
  return (language === 'zh' ? region?.nameZh : region?.nameEn) ?? code;
}
