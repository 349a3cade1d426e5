import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {formatPlateNumber, type Plate} from '@lutong/contract';
import {COMPACT_FONT_SCALE_LIMIT, SPACE} from '../../theme/metrics';
import {PLATE_COLORS, POLICE_MARK_COLOR} from '../../theme/plateColors';
import {AppText} from '../basic/AppText';
import {GradientFill} from '../basic/GradientFill';

const POLICE_MARK = '警';

/** Draws a plate in its real colours. */
export function PlateBadge({
  plate,
  isLarge,
}: {
  plate: Plate;
  isLarge?: boolean;
}): ReactNode {
  const {text: textColor, stops, isHorizontal} = PLATE_COLORS[plate.plateType];
  const text = formatPlateNumber(plate.plateNumber);
  const isPolice = text.endsWith(POLICE_MARK);

  return (
    <View style={[styles.plate, {backgroundColor: stops[0]?.[1]}]}>
      <GradientFill
        stops={stops}
        end={isHorizontal ? {x: 1, y: 0} : {x: 0, y: 1}}
      />
      <View
        style={[
          styles.rim,
          isLarge && styles.largeRim,
          {borderColor: textColor},
        ]}>
        <AppText
          variant={isLarge ? 'headline' : 'title'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          isCentered
          style={[styles.number, {color: textColor}]}>
          {isPolice ? text.slice(0, -1) : text}
          {isPolice && <Text style={styles.policeMark}>{POLICE_MARK}</Text>}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {maxWidth: '100%', padding: 2.5, borderRadius: 7, overflow: 'hidden'},
  rim: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: 5,
    borderWidth: 1,
  },
  largeRim: {
    minWidth: 200,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderWidth: 2,
  },
  number: {letterSpacing: 1},
  policeMark: {color: POLICE_MARK_COLOR},
});
