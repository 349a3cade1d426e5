import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from './AppText';
import {GradientFill} from './GradientFill';
import {Column, Row} from './Layout';

interface HeroCardProps {
  children: ReactNode;
  /** Shown side by side in an inset strip. */
  facts?: {label: string; value: string}[];
}

export function HeroCard({children, facts}: HeroCardProps): ReactNode {
  const colors = useColors();
  return (
    <Column style={[styles.card, {backgroundColor: colors.heroStart}]}>
      <GradientFill
        stops={[
          [0, colors.heroStart],
          [1, colors.heroEnd],
        ]}
        end={{x: 1.2, y: 1.2}}
      />
      {children}
      {facts && (
        <Row
          isWrapping
          style={[styles.strip, {backgroundColor: colors.heroInset}]}>
          {facts.map(({label, value}) => (
            <Column key={label} gap="xs" style={styles.fact} accessible>
              <AppText variant="caption" color="onHeroMuted">
                {label}
              </AppText>
              <AppText variant="title" color="onHero">
                {value}
              </AppText>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20, borderRadius: RADIUS.sheet, overflow: 'hidden'},
  strip: {
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    alignItems: 'flex-start',
  },
  fact: {flexGrow: 1, maxWidth: '100%'},
});
