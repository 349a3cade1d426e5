import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {listDeadlines, type Vehicle} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  DueChip,
  Icon,
  PlateBadge,
  Row,
} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {VehicleStatusChip} from './VehicleStatus';

export function VehicleSummary({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {t} = useTranslation();
  // The most urgent date, and the inspection date in any case.
  const deadlines = listDeadlines([vehicle], null).filter(
    ({kind}, index) => index === 0 || kind === 'inspection',
  );

  return (
    <Card>
      <Row isSpread gap="sm">
        <PlateBadge plate={vehicle} />
        <VehicleStatusChip vehicle={vehicle} />
      </Row>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="title">{vehicle.model}</AppText>
          <AppText variant="caption" color="muted">
            {t(`plateTypes.${vehicle.plateType}`)}
          </AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {deadlines.length > 0 && <Divider />}
      {deadlines.map(({kind, date}) => (
        <Row key={kind} isSpread gap="xs">
          <AppText variant="caption">
            {t('vehicles.deadline', {
              kind: t(`deadlines.${kind}`),
              date: formatDate(date),
            })}
          </AppText>
          <DueChip date={date} />
        </Row>
      ))}
    </Card>
  );
}
