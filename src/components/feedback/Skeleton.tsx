import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {Card} from '../basic/Card';

const CARD_KEYS = [1, 2, 3];
const BAR_WIDTHS = ['40%', '90%', '65%'] as const;

export function Skeleton(): ReactNode {
  const {t} = useTranslation();
  const backgroundColor = useColors().mutedTint;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  // Reanimated skips the animation when the phone asks for reduced motion.
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulseStyle]}>
      {CARD_KEYS.map(key => (
        <Card key={key}>
          {BAR_WIDTHS.map(width => (
            <View key={width} style={[styles.bar, {width, backgroundColor}]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACE.md},
  bar: {height: SPACE.lg, borderRadius: SPACE.sm},
});
