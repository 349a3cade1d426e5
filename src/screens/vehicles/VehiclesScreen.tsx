import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_LINKED_VEHICLES} from '@lutong/contract';
import {vehiclesApi} from '../../api/vehicles';
import {EmptyState, ResourceScreen, SubmitButton} from '../../components';
import {useResource} from '../../hooks/useResource';
import type {ScreenProps} from '../../types/navigation';
import {VehicleList} from './components/VehicleList';

export function VehiclesScreen({
  navigation,
}: ScreenProps<'Vehicles'>): ReactNode {
  const {t} = useTranslation();
  const resource = useResource(vehiclesApi.listVehicles, {});
  return (
    <ResourceScreen
      resource={resource}
      renderFooter={({items}) => (
        <SubmitButton
          icon="plus"
          label={t('vehicles.add')}
          gate={{needsVerification: true}}
          isDisabled={items.length >= MAX_LINKED_VEHICLES}
          onPress={() => navigation.navigate('AddVehicle')}
        />
      )}>
      {({items}) =>
        items.length > 0 ? (
          <VehicleList vehicles={items} />
        ) : (
          <EmptyState
            icon="car-outline"
            title={t('vehicles.emptyTitle')}
            hint={t('vehicles.emptyHint')}
          />
        )
      }
    </ResourceScreen>
  );
}
