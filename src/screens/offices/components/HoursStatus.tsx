import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findLastOpenDay,
  getBeijingDate,
  type IsoDate,
  type OfficeHours,
} from '@lutong/contract';
import {AppText, Column, Icon, Row, StatusChip} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {describeOpenStatus, formatDay, formatUnconfirmed} from '../officeText';

interface HoursStatusProps {
  office: OfficeHours;
  nowMs: number;
  dueDate: IsoDate | undefined;
}

/** The hours as they stand now and, before a due date, the last day to visit. */
export function HoursStatus({
  office,
  nowMs,
  dueDate,
}: HoursStatusProps): ReactNode {
  const {t} = useTranslation();
  const today = getBeijingDate(nowMs);
  const {label, tone, days} = describeOpenStatus(office, nowMs);
  const isDueAhead = dueDate !== undefined && dueDate >= today;
  const lastDay = isDueAhead ? findLastOpenDay(office, dueDate, nowMs) : null;
  const lastDayColor = lastDay ? 'text' : 'danger';
  const warning = formatUnconfirmed(lastDay ? [...days, lastDay] : days);

  return (
    <Column gap="sm">
      <StatusChip label={label} tone={tone} />
      {isDueAhead && (
        <Row gap="sm">
          <Icon name="calendar-clock-outline" color={lastDayColor} size={18} />
          <AppText variant="caption" color={lastDayColor}>
            {lastDay
              ? t('offices.lastOpenDay', {
                  dueDate: formatDate(dueDate),
                  day: formatDay(lastDay.date, today),
                })
              : t('offices.noOpenDay', {dueDate: formatDate(dueDate)})}
          </AppText>
        </Row>
      )}
      {warning ? (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      ) : null}
    </Column>
  );
}
