import {
  FEATURES,
  getProvinceCode,
  isFeatureEnabled,
  type Feature,
  type Region,
  type RegionFeature,
} from '@lutong/contract';
import type {Context} from '../common/context';
import {Refusal} from '../common/refusal';

export function listCities({db}: Context): Promise<Region[]> {
  return db('cities')
    .orderBy('code')
    .select('code', {nameZh: 'name_zh', nameEn: 'name_en'});
}

function listSwitches({db}: Context, region: string): Promise<RegionFeature[]> {
  return db<RegionFeature>('region_features').whereIn('region', [
    region,
    getProvinceCode(region),
  ]);
}

export async function listRegionFeatures(
  context: Context,
  region: string,
): Promise<RegionFeature[]> {
  const switches = await listSwitches(context, region);
  return FEATURES.map(feature => ({
    region,
    feature,
    enabled: isFeatureEnabled(switches, feature, region),
  }));
}

export async function requireFeatureEnabled(
  context: Context,
  feature: Feature,
  region: string,
): Promise<void> {
  if (!isFeatureEnabled(await listSwitches(context, region), feature, region)) {
    throw new Refusal('region_disabled', {details: {feature, region}});
  }
}

export async function saveRegionFeatures(
  {db}: Context,
  switches: RegionFeature[],
): Promise<void> {
  await db('region_features')
    .insert(switches)
    .onConflict(['region', 'feature'])
    .merge();
}
