import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {IsoDate} from '@lutong/contract';
import {AppText, Card, Column, Row, Touchable} from '../../../components';
import {useTextScaledSize} from '../../../hooks/useTextScaledSize';
import {RADIUS, SPACE} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import type {OfficeEntry} from '../officeOrder';
import {formatDistance} from '../officeText';
import {CardActions} from './CardActions';
import {HoursStatus} from './HoursStatus';
import {RankBadge} from './RankBadge';

const MIN_NAME_WIDTH = 100;

interface OfficeCardProps {
  entry: OfficeEntry;
  heading: string | undefined;
  nowMs: number;
  dueDate: IsoDate | undefined;
  isSelected: boolean;
  onSelect(): void;
  onOpen(): void;
  onNavigate(): void;
}

export function OfficeCard({
  entry: {office, rank, distance},
  heading,
  nowMs,
  dueDate,
  isSelected,
  onSelect,
  onOpen,
  onNavigate,
}: OfficeCardProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const minWidth = useTextScaledSize(MIN_NAME_WIDTH);
  const {name} = office;
  const businessNames = office.businessTypes.map(type => t(`features.${type}`));

  return (
    <Column gap="sm">
      {heading ? (
        <AppText variant="label" color="muted" role="heading">
          {heading}
        </AppText>
      ) : null}
      <Card>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.summary}>
          <Row gap="sm" isWrapping>
            <RankBadge rank={rank} isSelected={isSelected} />
            <Column isFlexible style={{minWidth}}>
              <AppText variant="title">{name}</AppText>
            </Column>
            {distance && (
              <AppText variant="label" color="muted">
                {formatDistance(distance)}
              </AppText>
            )}
          </Row>
          <HoursStatus office={office} nowMs={nowMs} dueDate={dueDate} />
          <AppText variant="caption" color="muted">
            {businessNames.join(' · ')}
          </AppText>
        </Touchable>
        <CardActions
          actions={[
            {
              icon: 'information-outline',
              label: t('offices.details'),
              accessibleName: t('offices.detailsOf', {name}),
              onPress: onOpen,
            },
            {
              icon: 'navigation-variant',
              label: t('offices.navigate.title'),
              accessibleName: t('offices.navigate.to', {name}),
              onPress: onNavigate,
            },
          ]}
        />
        {isSelected && (
          <View style={[styles.outline, {borderColor: colors.accent}]} />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target over the card's padding.
  summary: {
    gap: SPACE.sm,
    margin: -SPACE.lg,
    marginBottom: -SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  outline: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
