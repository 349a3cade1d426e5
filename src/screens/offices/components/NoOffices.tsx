import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getBeijingDate} from '@lutong/contract';
import {Button, Column, EmptyState} from '../../../components';
import {
  listAlternativeDays,
  OPEN_NOW,
  type OfficeFilters,
} from '../officeFilters';
import {formatDay} from '../officeText';
import type {OfficeList} from '../useOfficeList';

interface NoOfficesProps {
  list: OfficeList;
  filters: OfficeFilters;
  onChange(filters: OfficeFilters): void;
}

export function NoOffices({
  list,
  filters,
  onChange,
}: NoOfficesProps): ReactNode {
  const {t} = useTranslation();
  const {business, region, day} = filters;
  const today = getBeijingDate(list.nowMs);
  const dates = listAlternativeDays(list.officesOnAnyDay, day, list.nowMs);
  const [earliestDate, laterDate] = dates;

  if (day && earliestDate) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={
          day === OPEN_NOW
            ? t('offices.empty.noneOpenNow')
            : t('offices.empty.noneOpenOn', {day: formatDay(day, today)})
        }
        hint={t(
          `offices.empty.${laterDate ? 'earliestAndLater' : 'earliest'}`,
          {
            day: formatDay(earliestDate, today),
            laterDay: laterDate && formatDay(laterDate, today),
          },
        )}>
        <Column gap="sm">
          {dates.map(date => (
            <Button
              key={date}
              variant={date === earliestDate ? 'primary' : 'secondary'}
              label={t('offices.empty.showDay', {day: formatDay(date, today)})}
              onPress={() => onChange({...filters, day: date})}
            />
          ))}
        </Column>
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('offices.empty.title')}
      hint={t(`offices.empty.${region || business ? 'widen' : 'unlisted'}`)}>
      <Column gap="sm">
        {region ? (
          <Button
            label={t('offices.empty.showAllRegions')}
            onPress={() => onChange({...filters, region: undefined})}
          />
        ) : null}
        {business && (
          <Button
            variant={region ? 'secondary' : 'primary'}
            label={t('offices.empty.showAnyBusiness')}
            onPress={() => onChange({...filters, business: undefined})}
          />
        )}
      </Column>
    </EmptyState>
  );
}
