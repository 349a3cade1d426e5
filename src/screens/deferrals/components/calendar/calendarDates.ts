import moment from 'moment';
import {addToDate, type DateRange, type IsoDate} from '@lutong/contract';

const DAYS_PER_WEEK = 7;
/** Enough for every month, so the sheet keeps its height. */
const WEEK_COUNT = 6;

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getYear(date: IsoDate): string {
  return date.slice(0, 4);
}

/** The first day of every month that has a day in `range`. */
export function listMonths({earliest, latest}: DateRange): IsoDate[] {
  const months = [];
  for (
    let month = getMonthStart(earliest);
    month <= latest;
    month = addToDate(month, 1, 'months')
  ) {
    months.push(month);
  }
  return months;
}

/** Weeks from Monday, with null in place of another month's days. */
export function listWeeks(month: IsoDate): (IsoDate | null)[][] {
  const leadingDayCount = moment.utc(month).isoWeekday() - 1;
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) => {
      const date = addToDate(
        month,
        weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount,
        'days',
      );
      return getMonthStart(date) === month ? date : null;
    }),
  );
}

/** The first days of the twelve months of `year`, by quarter. */
export function listQuarters(year: string): IsoDate[][] {
  return [0, 3, 6, 9].map(quarterOffset =>
    [0, 1, 2].map(monthOffset =>
      addToDate(`${year}-01-01`, quarterOffset + monthOffset, 'months'),
    ),
  );
}
