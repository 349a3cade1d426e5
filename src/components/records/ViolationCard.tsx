import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {
  formatPlateNumber,
  isHandledWarning,
  type Violation,
  type ViolationState,
} from '@lutong/contract';
import {formatOfficialTime, formatYuan} from '../../i18n/format';
import type {Tone} from '../../theme/colors';
import {AppText} from '../basic/AppText';
import {Card} from '../basic/Card';
import {Icon} from '../basic/Icon';
import {Row} from '../basic/Layout';
import {StatusChip} from '../basic/StatusChip';

const STATE_TONES: Record<ViolationState, Tone> = {
  unhandled: 'danger',
  handled_unpaid: 'warning',
  paid: 'success',
};

export function ViolationStateChip({
  violation,
}: {
  violation: Violation;
}): ReactNode {
  const {t} = useTranslation();
  if (isHandledWarning(violation)) {
    return <StatusChip label={t('violations.handledWarning')} tone="success" />;
  }
  return (
    <StatusChip
      label={t(`violationStates.${violation.state}`)}
      tone={STATE_TONES[violation.state]}
    />
  );
}

export function ViolationCard({violation}: {violation: Violation}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ViolationDetail', {violationId: violation.id})
      }>
      <Row isSpread gap="sm">
        <AppText variant="caption" color="muted">
          {formatOfficialTime(violation.occurredAt)}
        </AppText>
        <ViolationStateChip violation={violation} />
      </Row>
      <AppText variant="title">{violation.description}</AppText>
      <Row gap="sm">
        <Icon name="map-marker-outline" size={18} />
        <AppText variant="caption" color="muted">
          {violation.place}
        </AppText>
      </Row>
      <Divider />
      <Row isSpread gap="sm">
        <AppText variant="caption">
          {formatPlateNumber(violation.plateNumber)} ·{' '}
          {t('formats.points', {count: violation.points})}
        </AppText>
        <AppText variant="header">{formatYuan(violation.fine)}</AppText>
      </Row>
    </Card>
  );
}
