import moment from 'moment';

/** A calendar date as `YYYY-MM-DD`. Such strings compare chronologically. */
export type IsoDate = string;

/** Includes both ends. */
export interface DateRange {
  earliest: IsoDate;
  latest: IsoDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** China has one time zone and no daylight saving time. */
export const BEIJING_OFFSET_MINUTES = 480;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export function getBeijingDate(instant: Date | number | string): IsoDate {
  const shiftedMs =
    new Date(instant).getTime() + BEIJING_OFFSET_MINUTES * MINUTE_MS;
  return new Date(shiftedMs).toISOString().slice(0, 10);
}

export function getBeijingDayStart(date: IsoDate): Date {
  return new Date(`${date}T00:00:00+08:00`);
}

/** Months and years clamp to the month's end: 29 February becomes the 28th. */
export function addToDate(
  date: IsoDate,
  amount: number,
  unit: 'days' | 'months' | 'years',
): IsoDate {
  return moment.utc(date).add(amount, unit).format(ISO_DATE_FORMAT);
}

/** `dayCount` consecutive dates, `firstDate` included. */
export function listDatesFrom(firstDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({length: dayCount}, (_value, index) =>
    addToDate(firstDate, index, 'days'),
  );
}

/** Zero on `date` itself, negative after it. */
export function countDaysUntil(date: IsoDate, today: IsoDate): number {
  return (Date.parse(date) - Date.parse(today)) / DAY_MS;
}

export function isWithinRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.earliest && date <= range.latest;
}

export function formatBeijingTime(instant: Date | number | string): string {
  return moment(instant)
    .utcOffset(BEIJING_OFFSET_MINUTES)
    .format('YYYY-MM-DD HH:mm');
}
