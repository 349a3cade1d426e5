import {useState, type ReactNode} from 'react';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {addToDate, type DateRange, type IsoDate} from '@lutong/contract';
import {
  Button,
  Column,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
} from '../../../../components';
import {getMonthStart, getYear, listMonths} from './calendarDates';
import {DayGrid, MonthGrid} from './CalendarGrids';
import {DateShortcuts, type DateShortcutsProps} from './DateShortcuts';

export interface DateSheetProps extends DateShortcutsProps {
  title: string;
  range: DateRange;
  onClose(): void;
}

/** Any day of `range` is three taps away: its year, its month and the day. */
export function DateSheet({
  title,
  range,
  shortcuts,
  value,
  onSelect,
  onClose,
}: DateSheetProps): ReactNode {
  const {t} = useTranslation();
  const months = listMonths(range);
  const [month, setMonth] = useState(getMonthStart(value ?? range.earliest));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const previousMonth = addToDate(month, -1, 'months');
  const nextMonth = addToDate(month, 1, 'months');

  function showYear(year: string): void {
    setMonth(months.find(candidate => getYear(candidate) === year) ?? month);
    setIsChoosingMonth(true);
  }

  function showMonth(shownMonth: IsoDate): void {
    setMonth(shownMonth);
    setIsChoosingMonth(false);
  }

  function chooseDate(date: IsoDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DateShortcuts
        shortcuts={shortcuts}
        value={value}
        onSelect={chooseDate}
      />
      <SegmentedControl
        label={t('calendar.year')}
        options={Array.from(new Set(months.map(getYear)), year => ({
          value: year,
          label: year,
        }))}
        value={getYear(month)}
        onChange={showYear}
      />
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={!months.includes(previousMonth)}
          onPress={() => showMonth(previousMonth)}
        />
        <Column isFlexible>
          <Button
            variant="link"
            label={
              isChoosingMonth
                ? t('calendar.chooseMonth')
                : moment.utc(month).format(t('calendar.monthFormat'))
            }
            onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          />
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={!months.includes(nextMonth)}
          onPress={() => showMonth(nextMonth)}
        />
      </Row>
      {isChoosingMonth ? (
        <MonthGrid
          year={getYear(month)}
          range={range}
          value={value}
          onSelect={showMonth}
        />
      ) : (
        <DayGrid
          month={month}
          range={range}
          value={value}
          onSelect={chooseDate}
        />
      )}
    </Sheet>
  );
}
