import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  isWithinRegion,
  resolveRegion,
  type ServiceLocation,
} from '@lutong/contract';
import {
  ListGroup,
  ListRow,
  Section,
  StatusChip,
  type IconName,
} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {useSavedHome} from '../../../hooks/useStore';

/** Whether the office is in the region of each linked record. */
export function RecordRegions({office}: {office: ServiceLocation}): ReactNode {
  const {t} = useTranslation();
  const {cities, formatRegion} = useRegions();
  const {licence, vehicles = []} = useSavedHome() ?? {};
  if (!licence && vehicles.length === 0) {
    return null;
  }

  function renderRow(
    id: string,
    icon: IconName,
    label: string,
    region: string,
  ): ReactNode {
    const isSame = isWithinRegion(office.region, resolveRegion(region, cities));
    return (
      <ListRow
        key={id}
        icon={icon}
        label={label}
        detail={t(`offices.detail.${isSame ? 'registered' : 'askFirst'}`, {
          region: formatRegion(region),
        })}
        value={
          <StatusChip
            tone={isSame ? 'success' : 'warning'}
            label={t(`offices.detail.${isSame ? 'sameRegion' : 'otherRegion'}`)}
          />
        }
      />
    );
  }

  return (
    <Section title={t('offices.detail.records')}>
      <ListGroup>
        {licence &&
          renderRow(
            licence.id,
            'card-account-details-outline',
            t('features.licence'),
            licence.issueRegion,
          )}
        {vehicles.map(vehicle =>
          renderRow(
            vehicle.id,
            'car-outline',
            formatPlateNumber(vehicle.plateNumber),
            vehicle.registrationRegion,
          ),
        )}
      </ListGroup>
    </Section>
  );
}
