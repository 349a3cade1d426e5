import moment from 'moment';
import {
  BEIJING_OFFSET_MINUTES,
  countDaysUntil,
  DAY_MS,
  getBeijingDayStart,
  isRefusalCode,
  toInputErrorCode,
  type Application,
  type IsoDate,
  type RefusalBody,
} from '@lutong/contract';
import {i18n} from '.';
import {refusalHints} from './en';

export function formatDate(date: IsoDate): string {
  return moment.utc(date).format(i18n.t('formats.date'));
}

export function isPhoneOnBeijingTime(instant: string | number): boolean {
  return moment(instant).utcOffset() === BEIJING_OFFSET_MINUTES;
}

/** For official events, which are dated in Beijing time wherever the phone is. */
export function formatOfficialTime(instant: string | number): string {
  const time = moment(instant)
    .utcOffset(BEIJING_OFFSET_MINUTES)
    .format(i18n.t('formats.dateTime'));
  return isPhoneOnBeijingTime(instant)
    ? time
    : i18n.t('formats.beijingTime', {time});
}

export function formatLocalTime(instant: string | number): string {
  return moment(instant).format(i18n.t('formats.dateTime'));
}

/** When the Beijing day `date` ends on the phone's clock. Undefined in Beijing's zone. */
export function formatLocalDeadline(date: IsoDate): string | undefined {
  const lastInstant = getBeijingDayStart(date).getTime() + DAY_MS - 1;
  return isPhoneOnBeijingTime(lastInstant)
    ? undefined
    : i18n.t('deferrals.localDeadline', {time: formatLocalTime(lastInstant)});
}

export function formatDaysLeft(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysUntil(date, today);
  if (dayCount === 0) {
    return i18n.t('formats.dueToday');
  }
  return i18n.t(dayCount > 0 ? 'formats.daysLeft' : 'formats.daysOverdue', {
    count: Math.abs(dayCount),
  });
}

export function formatYuan(amount: number): string {
  return `¥${amount}`;
}

export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})/, '$1\u00a0$2\u00a0');
}

export function formatRejectReason({
  closureCause,
  rejectReason,
}: Pick<Application, 'closureCause' | 'rejectReason'>): string | null {
  return closureCause ? i18n.t(`closureCauses.${closureCause}`) : rejectReason;
}

/** A code that this version does not know falls back to the server's message. */
export function formatApiError({
  code,
  message,
  fields = {},
}: RefusalBody): string {
  const [fieldError] = Object.values(fields);
  if (fieldError) {
    return formatInputError(fieldError);
  }
  if (code === 'offline') {
    return i18n.t('common.offline');
  }
  return isRefusalCode(code) ? i18n.t(`refusals.${code}`) : message;
}

function hasHint(code: string): code is keyof typeof refusalHints {
  return code in refusalHints;
}

/** The next step after the refusal `code`, if it has one. */
export function formatRefusalHint(code: string): string | undefined {
  return hasHint(code) ? i18n.t(`refusalHints.${code}`) : undefined;
}

/** Translates a react-hook-form error, whose message is an input error code. */
export function formatFieldError(
  error: {message?: string} | undefined,
): string | undefined {
  return error?.message && formatInputError(error.message);
}

function formatInputError(message: string): string {
  return i18n.t(`inputErrors.${toInputErrorCode(message)}`);
}
