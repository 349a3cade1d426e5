import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {IconButton, RegionSheet, Row} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {useToday} from '../../../hooks/useServerTime';
import {SPACE} from '../../../theme/metrics';
import {OPEN_NOW, type OfficeFilters} from '../officeFilters';
import {formatDay} from '../officeText';
import {FilterChip} from './FilterChip';
import {BusinessSheet, DaySheet} from './FilterSheets';

const FILTER_NAMES = ['business', 'region', 'day'] as const;

interface FilterBarProps {
  filters: OfficeFilters;
  onChange(filters: OfficeFilters): void;
  isMapShown: boolean;
  onToggleMap(): void;
}

export function FilterBar({
  filters,
  onChange,
  isMapShown,
  onToggleMap,
}: FilterBarProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {formatRegion} = useRegions();
  const [openSheet, setOpenSheet] = useState<keyof OfficeFilters>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const {business, region, day} = filters;
  const valueLabels = {
    business: business && t(`features.${business}`),
    region: region && formatRegion(region),
    day:
      day === OPEN_NOW
        ? t('offices.filters.openNow')
        : day && formatDay(day, today),
  };

  return (
    <>
      <Row gap="sm" style={styles.bar}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}>
          {FILTER_NAMES.map(name => (
            <FilterChip
              key={name}
              name={t(`offices.filters.${name}`)}
              value={valueLabels[name]}
              onPress={() => setOpenSheet(name)}
            />
          ))}
        </ScrollView>
        <IconButton
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          label={t(isMapShown ? 'offices.map.hide' : 'offices.map.show')}
          onPress={onToggleMap}
        />
      </Row>
      {openSheet === 'business' && (
        <BusinessSheet
          value={business}
          onSelect={value => onChange({...filters, business: value})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'region' && (
        <RegionSheet
          title={t('offices.filters.region')}
          value={region}
          onSelect={value => onChange({...filters, region: value})}
          onSelectAll={() => onChange({...filters, region: undefined})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'day' && (
        <DaySheet
          value={day}
          onSelect={value => onChange({...filters, day: value})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: SPACE.xs, paddingRight: SPACE.lg, paddingBottom: SPACE.md},
  chips: {alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.lg},
});
