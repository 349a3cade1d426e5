import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocationDetail} from '@lutong/contract';
import {officesApi} from '../../api/offices';
import {
  Button,
  ResourceScreen,
  Row,
  Section,
  StatusChip,
} from '../../components';
import {useResource, type Resource} from '../../hooks/useResource';
import type {ScreenProps, StackParams} from '../../types/navigation';
import {ComingDays} from './components/ComingDays';
import {NavigateSheet} from './components/NavigateSheet';
import {OfficeContact} from './components/OfficeContact';
import {OfficeSummary} from './components/OfficeSummary';
import {RecordRegions} from './components/RecordRegions';

/** Uses the list's copy until a newer one loads, so every listed office opens offline. */
function useOffice({
  officeId,
  listed,
}: StackParams['Office']): Resource<LocationDetail> {
  const resource = useResource(officesApi.getLocation, {
    params: {id: officeId},
  });
  const isListedNewer = listed && listed.updatedAt > (resource.updatedAt ?? 0);
  return isListedNewer && resource.error?.code !== 'not_found'
    ? {...resource, ...listed}
    : resource;
}

export function OfficeScreen({route}: ScreenProps<'Office'>): ReactNode {
  const {t} = useTranslation();
  const {distance, dueDate} = route.params;
  const resource = useOffice(route.params);
  const [destination, setDestination] = useState<LocationDetail>();

  return (
    <>
      <ResourceScreen
        resource={resource}
        renderFooter={office => (
          <Button
            icon="navigation-variant"
            label={t('offices.navigate.title')}
            onPress={() => setDestination(office)}
          />
        )}>
        {office => (
          <>
            <OfficeSummary
              office={office}
              distance={distance}
              dueDate={dueDate}
            />
            <OfficeContact office={office} />
            <Section title={t('offices.detail.business')}>
              <Row gap="sm" isWrapping>
                {office.businessTypes.map(feature => (
                  <StatusChip
                    key={feature}
                    tone="muted"
                    label={t(`features.${feature}`)}
                  />
                ))}
              </Row>
            </Section>
            <RecordRegions office={office} />
            <ComingDays office={office} />
          </>
        )}
      </ResourceScreen>
      {destination && (
        <NavigateSheet
          office={destination}
          onClose={() => setDestination(undefined)}
        />
      )}
    </>
  );
}
