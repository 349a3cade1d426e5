import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components';
import {COMPACT_FONT_SCALE_LIMIT} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

const BADGE_SIZE = 28;

interface RankBadgeProps {
  rank: number;
  isSelected: boolean;
}

/** The same disc marks an office on its card and on the plot. */
export function RankBadge({rank, isSelected}: RankBadgeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primary : colors.card;
  return (
    <View
      style={[styles.badge, {backgroundColor, borderColor: colors.primary}]}>
      <AppText
        variant="chip"
        color={isSelected ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
  },
});
