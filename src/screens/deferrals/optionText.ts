import type {TFunction} from 'i18next';
import type {DateRange} from '@lutong/contract';
import {formatDate} from '../../i18n/format';
import type {DeferralOption} from './deferralOptions';

export function formatOptionStatus(
  option: DeferralOption,
  t: TFunction,
): string {
  switch (option.status) {
    case 'eligible':
      return t('deferrals.status.eligible', {
        date: formatDate(option.range.latest),
      });
    case 'not_open':
      return t(
        option.deferral
          ? 'deferrals.status.reopens'
          : 'deferrals.status.not_open',
        {date: formatDate(option.opensOn)},
      );
    default:
      return t(`deferrals.status.${option.status}`);
  }
}

export function formatRange({
  earliest,
  latest,
}: DateRange): Record<keyof DateRange, string> {
  return {earliest: formatDate(earliest), latest: formatDate(latest)};
}

/** Every error gives the allowed range, for an unreadable date in the form to type. */
export function formatDateError(
  code: string | undefined,
  range: DateRange,
  t: TFunction,
): string {
  return code === 'date_invalid'
    ? t('deferralRequest.dateUnreadable', {...range})
    : t('deferralRequest.dateOutOfRange', formatRange(range));
}
