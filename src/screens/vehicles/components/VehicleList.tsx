import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_LINKED_VEHICLES, type Vehicle} from '@lutong/contract';
import {AppText, Column, Notice, Row, SegmentBar} from '../../../components';
import {VehicleCard} from './VehicleCard';

export function VehicleList({vehicles}: {vehicles: Vehicle[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <Column>
      <Row isSpread gap="xs">
        <AppText variant="label">
          {t('vehicles.count', {
            count: vehicles.length,
            max: MAX_LINKED_VEHICLES,
          })}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('vehicles.swipeHint')}
        </AppText>
      </Row>
      <SegmentBar
        filledCount={vehicles.length}
        segmentCount={MAX_LINKED_VEHICLES}
        color="primary"
        height={4}
      />
      {vehicles.length >= MAX_LINKED_VEHICLES && (
        <Notice
          tone="warning"
          title={t('refusals.vehicle_limit')}
          detail={t('refusalHints.vehicle_limit')}
        />
      )}
      {vehicles.map(vehicle => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
    </Column>
  );
}
