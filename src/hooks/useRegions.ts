import {useTranslation} from 'react-i18next';
import {getRegionName, type Region} from '@lutong/contract';
import {regionsApi} from '../api/regions';
import type {Language} from '../i18n';
import {useResource} from './useResource';

export function useRegions(): {
  cities: Region[];
  formatRegion(code: string): string;
} {
  const {i18n} = useTranslation();
  const cities = useResource(regionsApi.listCities, {}).data?.items ?? [];
  return {
    cities,
    formatRegion: code =>
      getRegionName(code, cities, i18n.language as Language),
  };
}
