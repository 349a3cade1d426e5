import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Touchable} from '../basic/Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactNode {
  const colors = useColors();
  const chipColors = isSelected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.card, borderColor: colors.border};
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, chipColors]}>
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
