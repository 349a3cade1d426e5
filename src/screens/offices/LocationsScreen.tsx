import {useState, type ReactNode} from 'react';
import type {ServiceLocation} from '@lutong/contract';
import {ResourceList} from '../../components';
import {useRegions} from '../../hooks/useRegions';
import type {ScreenProps} from '../../types/navigation';
import {FilterBar} from './components/FilterBar';
import {ListNotices} from './components/ListNotices';
import {NavigateSheet} from './components/NavigateSheet';
import {NoOffices} from './components/NoOffices';
import {OfficeCard} from './components/OfficeCard';
import {OfficeMap} from './components/OfficeMap';
import type {OfficeFilters} from './officeFilters';
import type {OfficeEntry} from './officeOrder';
import {useOfficeList} from './useOfficeList';
import {useOfficeSelection} from './useOfficeSelection';
import {usePosition} from './usePosition';

export function LocationsScreen({
  route,
  navigation,
}: ScreenProps<'Locations'>): ReactNode {
  const {business, region, dueDate} = route.params ?? {};
  const [filters, setFilters] = useState<OfficeFilters>({business, region});
  const [isMapShown, setIsMapShown] = useState(true);
  const [destination, setDestination] = useState<ServiceLocation>();
  const {formatRegion} = useRegions();
  const positioning = usePosition();
  const list = useOfficeList(filters, positioning.position);
  const selection = useOfficeSelection(list.data);

  function changeFilters(newFilters: OfficeFilters): void {
    setFilters(newFilters);
    selection.listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  function openOffice({office, distance}: OfficeEntry): void {
    navigation.navigate('Office', {
      officeId: office.id,
      dueDate,
      distance,
      listed: {data: office, updatedAt: list.updatedAt ?? 0},
    });
  }

  return (
    <>
      <FilterBar
        filters={filters}
        onChange={changeFilters}
        isMapShown={isMapShown}
        onToggleMap={() => setIsMapShown(!isMapShown)}
      />
      <OfficeMap
        isShown={isMapShown}
        selection={selection}
        position={positioning.position}
      />
      <ResourceList
        resource={list}
        listRef={selection.listRef}
        onVisibleItemsChange={selection.followVisibleCards}
        header={
          <ListNotices
            list={list}
            filters={filters}
            positioning={positioning}
          />
        }
        emptyState={
          <NoOffices list={list} filters={filters} onChange={changeFilters} />
        }
        renderItem={entry => (
          <OfficeCard
            entry={entry}
            heading={entry.headingRegion && formatRegion(entry.headingRegion)}
            nowMs={list.nowMs}
            dueDate={dueDate}
            isSelected={entry.id === selection.selectedId}
            onSelect={() => selection.selectCard(entry.id)}
            onOpen={() => openOffice(entry)}
            onNavigate={() => setDestination(entry.office)}
          />
        )}
      />
      {destination && (
        <NavigateSheet
          office={destination}
          onClose={() => setDestination(undefined)}
        />
      )}
    </>
  );
}
