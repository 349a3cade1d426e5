import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {
  formatPlateNumber,
  formatReference,
  getBeijingDate,
  isDeferral,
  type Application,
} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconDisc,
  Row,
  StatusChip,
} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {STATE_STYLES} from '../stateStyles';

export function ApplicationCard({
  application,
}: {
  application: Application;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, state, plateNumber, requestedDate} = application;
  const summary = [
    plateNumber && formatPlateNumber(plateNumber),
    t(`applicationReasons.${application.reason}`),
    requestedDate && t('applications.until', {date: formatDate(requestedDate)}),
  ];

  return (
    <Card
      onPress={() =>
        navigation.navigate('ApplicationDetail', {
          applicationId: application.id,
        })
      }>
      <Row isSpread gap="sm">
        <AppText variant="caption" color="muted">
          {formatDate(getBeijingDate(application.submittedAt))}
        </AppText>
        <StatusChip
          label={t(`applicationStates.${state}`)}
          tone={STATE_STYLES[state].tone}
        />
      </Row>
      <Row>
        <IconDisc
          name={
            isDeferral(application)
              ? 'calendar-clock-outline'
              : 'file-replace-outline'
          }
        />
        <Column gap="xs" isFlexible>
          <AppText variant="title">{t(`applicationKinds.${kind}`)}</AppText>
          <AppText variant="caption" color="muted">
            {summary.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row isSpread isWrapping={false} gap="sm">
        <AppText variant="caption">
          {t('applications.reference')} {formatReference(application.reference)}
        </AppText>
        <Icon name="chevron-right" size={20} />
      </Row>
    </Card>
  );
}
