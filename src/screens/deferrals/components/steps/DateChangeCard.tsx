import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsoDate} from '@lutong/contract';
import {AppText, Card, Column, Icon, Row} from '../../../../components';
import {formatDate} from '../../../../i18n/format';
import {LocalDeadline} from '../LocalDeadline';

interface DateChangeCardProps {
  dueDate: IsoDate;
  requestedDate: IsoDate;
}

export function DateChangeCard({
  dueDate,
  requestedDate,
}: DateChangeCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <Row isSpread gap="xs">
        <Column gap="xs" accessible>
          <AppText variant="caption" color="muted">
            {t('deferralRequest.currentDate')}
          </AppText>
          <AppText variant="label">{formatDate(dueDate)}</AppText>
        </Column>
        <Icon name="arrow-right" size={20} />
        <Column gap="xs" accessible>
          <AppText variant="caption" color="muted">
            {t('deferralRequest.ifApproved')}
          </AppText>
          <AppText variant="label" color="accent">
            {formatDate(requestedDate)}
          </AppText>
        </Column>
      </Row>
      <LocalDeadline date={requestedDate} />
    </Card>
  );
}
