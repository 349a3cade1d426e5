import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getVehicleStatus,
  type Vehicle,
  type VehicleStatus,
} from '@lutong/contract';
import {
  Column,
  FindOfficeButton,
  Notice,
  StatusChip,
} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import type {Tone} from '../../../theme/colors';

const STATUS_TONES: Record<VehicleStatus, Tone> = {
  normal: 'success',
  inspection_overdue: 'danger',
  seized: 'danger',
  scrapped: 'muted',
};

export function VehicleStatusChip({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {t} = useTranslation();
  const status = getVehicleStatus(vehicle, useToday());
  return (
    <StatusChip
      label={t(`vehicles.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

/** What the status means, and what to do about it. */
export function VehicleStatusNotice({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const status = getVehicleStatus(vehicle, today);
  const isUninsured = status !== 'scrapped' && vehicle.insuranceDue < today;

  return (
    <Column>
      {(status !== 'normal' || !isUninsured) && (
        <Notice
          tone={STATUS_TONES[status]}
          title={t(`vehicles.statusTitle.${status}`)}
          detail={t(`vehicles.statusHint.${status}`)}>
          {status !== 'normal' && (
            <FindOfficeButton
              business="vehicles"
              region={vehicle.registrationRegion}
            />
          )}
        </Notice>
      )}
      {isUninsured && (
        <Notice
          tone="danger"
          title={t('vehicles.uninsuredTitle')}
          detail={t('vehicles.uninsuredHint')}
        />
      )}
    </Column>
  );
}
