import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {isWithinRange, type DateRange, type IsoDate} from '@lutong/contract';
import {AppText, Touchable} from '../../../../components';
import {formatDate} from '../../../../i18n/format';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
} from '../../../../theme/metrics';
import {useColors} from '../../../../theme/themes';
import {getMonthStart, listQuarters, listWeeks} from './calendarDates';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface CalendarCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isAllowed: boolean;
  onPress(): void;
}

function CalendarCell({
  text,
  label,
  isSelected,
  isAllowed,
  onPress,
}: CalendarCellProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={!isAllowed}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && {backgroundColor: colors.primary},
        !isAllowed && styles.disallowed,
      ]}>
      <AppText
        variant="title"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        isCentered>
        {text}
      </AppText>
    </Touchable>
  );
}

interface GridProps {
  range: DateRange;
  value: IsoDate | undefined;
  onSelect(date: IsoDate): void;
}

export function DayGrid({
  month,
  range,
  value,
  onSelect,
}: GridProps & {month: IsoDate}): ReactNode {
  return (
    <View style={styles.grid}>
      <View style={styles.weekdays} aria-hidden>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            isCentered
            style={styles.cell}>
            {moment.weekdaysMin(weekday)}
          </AppText>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.cell} />
            ) : (
              <CalendarCell
                key={date}
                text={moment.utc(date).format('D')}
                label={formatDate(date)}
                isSelected={date === value}
                isAllowed={isWithinRange(date, range)}
                onPress={() => onSelect(date)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** `onSelect` receives the first day of the month. */
export function MonthGrid({
  year,
  range,
  value,
  onSelect,
}: GridProps & {year: string}): ReactNode {
  const {t} = useTranslation();
  const monthRange = {...range, earliest: getMonthStart(range.earliest)};
  return (
    <View style={styles.grid}>
      {listQuarters(year).map((quarter, quarterIndex) => (
        <View key={quarterIndex} style={[styles.row, styles.quarter]}>
          {quarter.map(month => (
            <CalendarCell
              key={month}
              text={moment.utc(month).format('MMM')}
              label={moment.utc(month).format(t('calendar.monthFormat'))}
              isSelected={value !== undefined && getMonthStart(value) === month}
              isAllowed={isWithinRange(month, monthRange)}
              onPress={() => onSelect(month)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Uses the sheet's gutter, so that seven 44-point cells fit in 320 points.
  grid: {height: 6 * MIN_TOUCH_SIZE + SPACE.xxl, marginHorizontal: -10},
  weekdays: {flexDirection: 'row', alignItems: 'center', height: SPACE.xxl},
  row: {flex: 1, flexDirection: 'row'},
  quarter: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
  cell: {flex: 1, borderRadius: RADIUS.field},
  disallowed: {opacity: 0.25},
});
