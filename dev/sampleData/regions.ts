import {FEATURES} from '@lutong/contract';
import type {Context} from '../../server/src/features/common/context';
import {saveRegionFeatures} from '../../server/src/features/regions/regions';
import {importRows} from '../seeding/importRows';

export const BEIJING = '110000';
export const SHANGHAI = '310000';
export const GUANGDONG = '440000';
export const SHENZHEN = '440300';
/** Has no switch, so every function is off. */
export const QINGHAI = '630000';

const ENABLED_PROVINCES = [BEIJING, SHANGHAI, GUANGDONG, '130000', '510000'];

export async function loadRegions(context: Context): Promise<void> {
  await importRows(context, 'cities', [
    {code: '131000', name_zh: '廊坊市', name_en: 'Langfang'},
    {code: '440100', name_zh: '广州市', name_en: 'Guangzhou'},
    {code: SHENZHEN, name_zh: '深圳市', name_en: 'Shenzhen'},
    {code: '510100', name_zh: '成都市', name_en: 'Chengdu'},
    {code: '630100', name_zh: '西宁市', name_en: 'Xining'},
  ]);
  await saveRegionFeatures(
    context,
    ENABLED_PROVINCES.flatMap(region =>
      FEATURES.map(feature => ({region, feature, enabled: true})),
    ),
  );
}
