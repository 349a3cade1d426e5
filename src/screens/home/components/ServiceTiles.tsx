import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isTileEnabled, type Home} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  IconDisc,
  Row,
  Section,
} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import {useTextScaledSize} from '../../../hooks/useTextScaledSize';
import type {Language} from '../../../i18n';
import {useColors} from '../../../theme/themes';
import {TILES, type Tile} from '../tiles';

/** At the default text size. Larger text widens a tile until it fills the row. */
const MIN_TILE_WIDTH = 136;

function ServiceTile({tile, home}: {tile: Tile; home: Home}): ReactNode {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const today = useToday();
  const minWidth = useTextScaledSize(MIN_TILE_WIDTH);
  const isEnabled = tile.feature === null || isTileEnabled(home, tile.feature);

  return (
    <Card
      onPress={() => navigation.navigate(tile.route)}
      style={[
        styles.tile,
        {minWidth},
        !isEnabled && {backgroundColor: colors.mutedTint},
      ]}>
      <IconDisc name={tile.icon} tone={isEnabled ? tile.tone : 'muted'} />
      <Column gap="xs">
        <AppText variant="title" color={isEnabled ? 'text' : 'muted'}>
          {tile.feature ? t(`features.${tile.feature}`) : t('home.locations')}
        </AppText>
        <AppText variant="caption" color="muted">
          {isEnabled
            ? tile.formatFact({
                home,
                today,
                t,
                language: i18n.language as Language,
              })
            : t('refusals.region_disabled')}
        </AppText>
      </Column>
    </Card>
  );
}

export function ServiceTiles({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('home.services')}>
      <Row isWrapping style={styles.grid}>
        {TILES.map(tile => (
          <ServiceTile key={tile.route} tile={tile} home={home} />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    paddingRight: 4,
  },
});
