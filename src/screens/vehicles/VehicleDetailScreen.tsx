import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listDeadlines, type Vehicle} from '@lutong/contract';
import {vehiclesApi} from '../../api/vehicles';
import {
  AppText,
  DEADLINE_ICONS,
  DueChip,
  HeroCard,
  ListGroup,
  ListRow,
  PlateBadge,
  ResourceScreen,
  Row,
  Section,
  SubmitButton,
} from '../../components';
import {useRegions} from '../../hooks/useRegions';
import {useResource} from '../../hooks/useResource';
import {formatDate} from '../../i18n/format';
import type {ScreenProps} from '../../types/navigation';
import {OpenViolations} from './components/OpenViolations';
import {
  VehicleStatusChip,
  VehicleStatusNotice,
} from './components/VehicleStatus';
import {useUnlinkVehicle} from './useUnlinkVehicle';

function VehicleHero({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {t} = useTranslation();
  const {formatRegion} = useRegions();
  return (
    <HeroCard
      facts={[
        {
          label: t('vehicles.region'),
          value: formatRegion(vehicle.registrationRegion),
        },
        {label: t('vehicles.vinEnding'), value: vehicle.vinTail6},
      ]}>
      <Row isSpread gap="sm">
        <PlateBadge plate={vehicle} />
        <VehicleStatusChip vehicle={vehicle} />
      </Row>
      <AppText variant="sheetTitle" color="onHero">
        {vehicle.model}
      </AppText>
      <AppText variant="caption" color="onHeroMuted">
        {t(`plateTypes.${vehicle.plateType}`)}
      </AppText>
    </HeroCard>
  );
}

function VehicleDates({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {t} = useTranslation();
  const deadlines = listDeadlines([vehicle], null);
  return (
    deadlines.length > 0 && (
      <Section title={t('vehicles.dueDates')}>
        <ListGroup>
          {deadlines.map(({kind, date}) => (
            <ListRow
              key={kind}
              icon={DEADLINE_ICONS[kind]}
              label={t(`deadlines.${kind}`)}
              detail={formatDate(date)}
              detailValue={<DueChip date={date} />}
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}

export function VehicleDetailScreen({
  route,
  navigation,
}: ScreenProps<'VehicleDetail'>): ReactNode {
  const {t} = useTranslation();
  const resource = useResource(vehiclesApi.getVehicle, {
    params: {id: route.params.vehicleId},
  });
  const unlinking = useUnlinkVehicle();

  async function unlinkVehicle(vehicle: Vehicle): Promise<void> {
    const outcome = await unlinking.confirmAndUnlink(vehicle);
    if (outcome?.data && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ResourceScreen resource={resource}>
      {vehicle => (
        <>
          <VehicleHero vehicle={vehicle} />
          <VehicleStatusNotice vehicle={vehicle} />
          <VehicleDates vehicle={vehicle} />
          <OpenViolations vehicle={vehicle} />
          <SubmitButton
            variant="danger"
            icon="link-variant-off"
            label={t('vehicles.unlink')}
            submission={unlinking}
            onPress={() => unlinkVehicle(vehicle)}
          />
        </>
      )}
    </ResourceScreen>
  );
}
