import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatPlateNumber, type Plate} from '@lutong/contract';
import {vehiclesApi} from '../../../api/vehicles';
import {AppText, Card, PlateBadge, Section} from '../../../components';
import {useResource} from '../../../hooks/useResource';
import {SPACE} from '../../../theme/metrics';

export function UnlinkedPlates({
  onSelect,
}: {
  onSelect(plate: Plate): void;
}): ReactNode {
  const {t} = useTranslation();
  const plates = useResource(vehiclesApi.listUnlinkedVehicles, {}).data?.items;
  if (!plates?.length) {
    return null;
  }

  return (
    <Section title={t('vehicles.registeredToYou')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.cards}>
        {plates.map(plate => {
          const type = t(`plateTypes.${plate.plateType}`);
          return (
            <Card
              key={plate.plateNumber + plate.plateType}
              aria-label={t('vehicles.usePlate', {
                plate: formatPlateNumber(plate.plateNumber),
                type,
              })}
              onPress={() => onSelect(plate)}
              style={styles.card}>
              <PlateBadge plate={plate} />
              <AppText variant="caption" color="muted">
                {type}
              </AppText>
            </Card>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -SPACE.lg},
  cards: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
  card: {alignItems: 'center', gap: SPACE.sm, padding: SPACE.md},
});
