import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FEATURES, listDatesFrom, type Feature} from '@lutong/contract';
import {PickerSheet} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import {useStoreSelector} from '../../../hooks/useStore';
import {OPEN_NOW} from '../officeFilters';
import {formatDay, formatOverride} from '../officeText';

const ANY = 'any';
const SELECTABLE_DAY_COUNT = 60;

interface FilterSheetProps<Value> {
  value: Value | undefined;
  onSelect(value: Value | undefined): void;
  onClose(): void;
}

export function BusinessSheet({
  value,
  onSelect,
  onClose,
}: FilterSheetProps<Feature>): ReactNode {
  const {t} = useTranslation();
  return (
    <PickerSheet<Feature | typeof ANY>
      title={t('offices.filters.business')}
      options={[
        {value: ANY, label: t('offices.filters.anyBusiness')},
        ...FEATURES.map(type => ({value: type, label: t(`features.${type}`)})),
      ]}
      value={value ?? ANY}
      onSelect={choice => onSelect(choice === ANY ? undefined : choice)}
      onClose={onClose}
    />
  );
}

export function DaySheet({
  value,
  onSelect,
  onClose,
}: FilterSheetProps<string>): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const calendar = useStoreSelector(state => state.savedOffices.calendar);
  return (
    <PickerSheet
      title={t('offices.filters.day')}
      options={[
        {value: ANY, label: t('offices.filters.anyDay')},
        {value: OPEN_NOW, label: t('offices.filters.openNow')},
        ...listDatesFrom(today, SELECTABLE_DAY_COUNT).map(date => ({
          value: date,
          label:
            date === today ? t('offices.hours.today') : formatDay(date, today),
          detail: formatOverride(calendar.find(day => day.date === date)),
        })),
      ]}
      value={value ?? ANY}
      onSelect={choice => onSelect(choice === ANY ? undefined : choice)}
      onClose={onClose}
    />
  );
}
