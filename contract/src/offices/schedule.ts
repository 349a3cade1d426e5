import {
  countDaysUntil,
  DAY_MS,
  getBeijingDate,
  getBeijingDayStart,
  MINUTE_MS,
  type IsoDate,
} from '../common/dates';
import {MINUTES_PER_DAY} from './hoursText';
import type {CalendarDay, LocationDetail, OpeningInterval} from './schemas';

const MAX_SEARCH_DAYS = 366;
const MONDAY_INDEX = 0;
const LUNCH_START_MINUTE = 11 * 60;
// Offices in the far west work about two hours later by Beijing time.
const LUNCH_END_MINUTE = 16 * 60;

export type OfficeHours = Pick<
  LocationDetail,
  'weeklyHours' | 'exceptions' | 'calendar'
>;

export interface DaySchedule {
  date: IsoDate;
  intervals: OpeningInterval[];
  /** Why the weekly hours do not apply; null when they do. */
  override: CalendarDay | {kind: 'exception'; note: string | null} | null;
  /** False when the date could be a holiday of a year without a calendar. */
  isConfirmed: boolean;
}

export interface Opening {
  day: DaySchedule;
  opensAt: number;
}

export type OpenStatus =
  /** `closesAt` is null when the office stays open past midnight. */
  | {state: 'open'; closesAt: number | null}
  | {state: 'lunch' | 'break'; opensAt: number}
  | {state: 'closed'; next: Opening | null};

export function getBeijingMinute(nowMs: number): number {
  const dayStartMs = getBeijingDayStart(getBeijingDate(nowMs)).getTime();
  return Math.floor((nowMs - dayStartMs) / MINUTE_MS);
}

/** An exception wins, then a holiday, then a make-up working day, then the week. */
export function getDaySchedule(
  {weeklyHours, exceptions, calendar}: OfficeHours,
  date: IsoDate,
): DaySchedule {
  const exception = exceptions.find(row => row.date === date);
  if (exception) {
    const override = {kind: 'exception', note: exception.note} as const;
    return {date, intervals: exception.intervals, override, isConfirmed: true};
  }
  const override = calendar.find(row => row.date === date);
  if (override) {
    const mondayIntervals = weeklyHours[MONDAY_INDEX] ?? [];
    const intervals = override.kind === 'holiday' ? [] : mondayIntervals;
    return {date, intervals, override, isConfirmed: true};
  }
  // A New Year break can cross into an adjacent year, so one row does not show
  // that a year is loaded. National Day does.
  const nationalDay = `${date.slice(0, 4)}-10-01`;
  return {
    date,
    intervals: weeklyHours[(new Date(date).getUTCDay() + 6) % 7] ?? [],
    override: null,
    isConfirmed: calendar.some(row => row.date === nationalDay),
  };
}

/** The first interval, `dayOffset` days from now, that has not ended yet. */
function findOpening(
  office: OfficeHours,
  nowMs: number,
  dayOffset: number,
): Opening | null {
  const date = getBeijingDate(nowMs + dayOffset * DAY_MS);
  const day = getDaySchedule(office, date);
  const minute = getBeijingMinute(nowMs) - dayOffset * MINUTES_PER_DAY;
  const interval = day.intervals.find(([, closesAt]) => closesAt > minute);
  return interval ? {day, opensAt: interval[0]} : null;
}

/** Today counts only while some of its hours remain. */
export function isOpenOn(
  office: OfficeHours,
  date: IsoDate,
  nowMs: number,
): boolean {
  const dayOffset = countDaysUntil(date, getBeijingDate(nowMs));
  return findOpening(office, nowMs, dayOffset) !== null;
}

export function findNextOpening(
  office: OfficeHours,
  fromDate: IsoDate,
  nowMs: number,
): Opening | null {
  const firstOffset = countDaysUntil(fromDate, getBeijingDate(nowMs));
  for (let offset = firstOffset; offset <= MAX_SEARCH_DAYS; offset += 1) {
    const opening = findOpening(office, nowMs, offset);
    if (opening) {
      return opening;
    }
  }
  return null;
}

/** The last day, from now through `dueDate`, on which the office can be visited. */
export function findLastOpenDay(
  office: OfficeHours,
  dueDate: IsoDate,
  nowMs: number,
): DaySchedule | null {
  const lastOffset = countDaysUntil(dueDate, getBeijingDate(nowMs));
  for (let offset = lastOffset; offset >= 0; offset -= 1) {
    const opening = findOpening(office, nowMs, offset);
    if (opening) {
      return opening.day;
    }
  }
  return null;
}

export function getOpenStatus(office: OfficeHours, nowMs: number): OpenStatus {
  const today = getBeijingDate(nowMs);
  const minute = getBeijingMinute(nowMs);
  const {intervals} = getDaySchedule(office, today);
  const index = intervals.findIndex(([, closesAt]) => closesAt > minute);
  const interval = intervals[index];
  const previous = intervals[index - 1];

  if (interval && interval[0] <= minute) {
    const isOpenOvernight =
      interval[1] === MINUTES_PER_DAY &&
      findOpening(office, nowMs, 1)?.opensAt === 0;
    return {state: 'open', closesAt: isOpenOvernight ? null : interval[1]};
  }
  if (interval && previous) {
    const isLunch =
      previous[1] >= LUNCH_START_MINUTE && interval[0] <= LUNCH_END_MINUTE;
    return {state: isLunch ? 'lunch' : 'break', opensAt: interval[0]};
  }
  return {state: 'closed', next: findNextOpening(office, today, nowMs)};
}
