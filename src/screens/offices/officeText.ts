import moment from 'moment';
import {
  countDaysUntil,
  formatMinuteOfDay,
  getBeijingDate,
  getBeijingMinute,
  getDaySchedule,
  getOpenStatus,
  type CalendarDay,
  type DaySchedule,
  type IsoDate,
  type OfficeHours,
  type Opening,
  type OpeningInterval,
} from '@lutong/contract';
import {i18n} from '../../i18n';
import {isPhoneOnBeijingTime} from '../../i18n/format';
import type {Tone} from '../../theme/colors';
import type {OfficeDistance} from '../../types/navigation';

const CLOSING_SOON_MINUTES = 60;

interface StatusText {
  label: string;
  tone: Tone;
}

export function formatDay(date: IsoDate, today: IsoDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return moment
    .utc(date)
    .format(i18n.t(`offices.formats.${isThisYear ? 'day' : 'dayWithYear'}`));
}

export function formatDistance({
  meters,
  isApproximate,
}: OfficeDistance): string {
  const kilometers = meters / 1000;
  if (isApproximate) {
    const value = Math.max(1, Math.round(kilometers));
    return i18n.t('offices.formats.aboutKilometers', {value});
  }
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) {
    return i18n.t('offices.formats.meters', {value: roundedMeters});
  }
  const value = Number(kilometers.toFixed(kilometers < 100 ? 1 : 0));
  return i18n.t('offices.formats.kilometers', {value});
}

/** One interval a line. */
export function formatIntervals(intervals: OpeningInterval[]): string {
  const lines = intervals.map(pair => pair.map(formatMinuteOfDay).join('–'));
  return lines.join('\n') || i18n.t('offices.status.closed');
}

function formatHolidayName({nameZh, nameEn}: CalendarDay): string {
  return i18n.language === 'zh' ? nameZh : nameEn;
}

export function formatOverride(
  override: DaySchedule['override'] | undefined,
): string | undefined {
  switch (override?.kind) {
    case 'exception':
      return override.note ?? i18n.t('offices.hours.exception');
    case 'holiday':
      return formatHolidayName(override);
    case 'workday':
      return i18n.t('offices.hours.workday');
  }
}

/** A warning when any of `days` lies in a year without a holiday calendar. */
export function formatUnconfirmed(days: DaySchedule[]): string | undefined {
  const year = days.find(day => !day.isConfirmed)?.date.slice(0, 4);
  return year && i18n.t('offices.hours.unconfirmed', {year});
}

/** A note for a phone that is set to another time zone. */
export function formatTimeZoneNote(): string | undefined {
  return isPhoneOnBeijingTime(Date.now())
    ? undefined
    : i18n.t('offices.hours.beijingTime');
}

function describeOpen(closesAt: number | null, nowMs: number): StatusText {
  if (closesAt === null) {
    return {label: i18n.t('offices.status.openOvernight'), tone: 'success'};
  }
  const minutes = closesAt - getBeijingMinute(nowMs);
  const time = formatMinuteOfDay(closesAt);
  return minutes <= CLOSING_SOON_MINUTES
    ? {label: i18n.t('offices.status.closingSoon', {minutes}), tone: 'warning'}
    : {label: i18n.t('offices.status.openUntil', {time}), tone: 'success'};
}

function formatClosure({override, intervals}: DaySchedule): string {
  if (override?.kind === 'holiday') {
    const holiday = formatHolidayName(override);
    return i18n.t('offices.status.closedForHoliday', {holiday});
  }
  return override?.kind === 'exception' && intervals.length === 0
    ? i18n.t('offices.status.closedTemporarily')
    : i18n.t('offices.status.closed');
}

function describeClosed(today: DaySchedule, next: Opening | null): StatusText {
  const closure = formatClosure(today);
  if (!next) {
    return {label: closure, tone: 'muted'};
  }
  const dayOffset = countDaysUntil(next.day.date, today.date);
  const key =
    (['opensToday', 'opensTomorrow'] as const)[dayOffset] ?? 'opensOn';
  const label = i18n.t(`offices.status.${key}`, {
    closure,
    time: formatMinuteOfDay(next.opensAt),
    day: formatDay(next.day.date, today.date),
  });
  return {label, tone: 'muted'};
}

/** `days` are the days that the label makes a claim about. */
export function describeOpenStatus(
  office: OfficeHours,
  nowMs: number,
): StatusText & {days: DaySchedule[]} {
  const today = getDaySchedule(office, getBeijingDate(nowMs));
  const status = getOpenStatus(office, nowMs);
  if (status.state === 'open') {
    return {...describeOpen(status.closesAt, nowMs), days: [today]};
  }
  if (status.state === 'closed') {
    const days = status.next ? [today, status.next.day] : [today];
    return {...describeClosed(today, status.next), days};
  }
  const time = formatMinuteOfDay(status.opensAt);
  const label = i18n.t(`offices.status.${status.state}`, {time});
  return {label, tone: 'warning', days: [today]};
}
