import {useState, type ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {VIOLATION_FILTERS, type ViolationFilter} from '@lutong/contract';
import {violationsApi} from '../../api/violations';
import {
  Button,
  EmptyState,
  ResourceList,
  SegmentedControl,
  ViolationCard,
} from '../../components';
import {usePagedResource} from '../../hooks/useResource';
import {useSavedHome} from '../../hooks/useStore';

function NoViolations({filter}: {filter: ViolationFilter}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasNoVehicles = useSavedHome()?.vehicles.length === 0;
  const reason = hasNoVehicles ? 'noVehicles' : filter;
  return (
    <EmptyState
      icon={hasNoVehicles ? 'car-outline' : 'cctv'}
      title={t(`violations.empty.${reason}.title`)}
      hint={t(`violations.empty.${reason}.hint`)}>
      {hasNoVehicles && (
        <Button
          label={t('violations.openVehicles')}
          onPress={() => navigation.navigate('Vehicles')}
        />
      )}
    </EmptyState>
  );
}

export function ViolationsScreen(): ReactNode {
  const {t} = useTranslation();
  const counts = useSavedHome()?.violations;
  const hasOnlyUnpaid = counts?.unhandledCount === 0 && counts.unpaidCount > 0;
  const [filter, setFilter] = useState<ViolationFilter>(
    hasOnlyUnpaid ? 'handled' : 'unhandled',
  );
  // Both load, so that they agree with each other and can be read offline.
  const resources = {
    unhandled: usePagedResource(violationsApi.listViolations, {
      query: {filter: 'unhandled'},
    }),
    handled: usePagedResource(violationsApi.listViolations, {
      query: {filter: 'handled'},
    }),
  };

  return (
    <ResourceList
      resource={resources[filter]}
      header={
        <SegmentedControl<ViolationFilter>
          label={t('violations.filter')}
          options={VIOLATION_FILTERS.map(value => ({
            value,
            label: t(`violations.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      renderItem={violation => <ViolationCard violation={violation} />}
      emptyState={<NoViolations filter={filter} />}
    />
  );
}
