import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addToDate} from '@lutong/contract';
import {useToday} from '../../../hooks/useServerTime';
import {DateSheet, type DateSheetProps} from './calendar/DateSheet';

const MAX_ABSENCE_YEARS = 4;

export function ReturnDateSheet(
  props: Pick<DateSheetProps, 'value' | 'onSelect' | 'onClose'>,
): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <DateSheet
      {...props}
      title={t('absence.until')}
      range={{
        earliest: today,
        latest: addToDate(today, MAX_ABSENCE_YEARS, 'years'),
      }}
      shortcuts={[
        {
          label: t('calendar.shortcuts.threeMonths'),
          date: addToDate(today, 3, 'months'),
        },
        {
          label: t('calendar.shortcuts.sixMonths'),
          date: addToDate(today, 6, 'months'),
        },
        {
          label: t('calendar.shortcuts.oneYear'),
          date: addToDate(today, 1, 'years'),
        },
      ]}
    />
  );
}
