import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {homeApi} from '../../api/home';
import {Button, Column, EmptyState, ResourceScreen} from '../../components';
import {useResource} from '../../hooks/useResource';
import type {ScreenProps} from '../../types/navigation';
import {ReplacementRequestForm} from './components/ReplacementRequestForm';

export function ReplacementScreen({
  route,
  navigation,
}: ScreenProps<'Replacement'>): ReactNode {
  const {t} = useTranslation();
  const resource = useResource(homeApi.getHome, {});
  const home = resource.data;
  if (home && (home.licence || home.vehicles.length > 0)) {
    return (
      <ReplacementRequestForm home={home} rejected={route.params?.rejected} />
    );
  }

  return (
    <ResourceScreen resource={resource}>
      {() => (
        <EmptyState
          icon="file-replace-outline"
          title={t('replacement.nothingLinked')}
          hint={t('replacement.nothingLinkedHint')}>
          <Column>
            <Button
              label={t('home.linkVehicle')}
              onPress={() => navigation.navigate('AddVehicle')}
            />
            <Button
              variant="secondary"
              label={t('home.linkLicence')}
              onPress={() => navigation.navigate('Licence')}
            />
          </Column>
        </EmptyState>
      )}
    </ResourceScreen>
  );
}
