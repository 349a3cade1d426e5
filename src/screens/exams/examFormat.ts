import moment from 'moment';
import {BEIJING_OFFSET_MINUTES, type IsoDate} from '@lutong/contract';
import {i18n} from '../../i18n';

export function formatExamDate(date: IsoDate): string {
  return moment.utc(date).format(i18n.t('exams.dateFormat'));
}

export function formatStartTime(startsAt: string): string {
  return moment(startsAt).utcOffset(BEIJING_OFFSET_MINUTES).format('HH:mm');
}

export function formatSeatsLeft(count: number): string {
  return count > 0 ? i18n.t('exams.seatsLeft', {count}) : i18n.t('exams.full');
}
