import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../../components';
import {MIN_TOUCH_SIZE, SPACE} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

interface FilterChipProps {
  name: string;
  /** Undefined while the filter is not set. */
  value: string | undefined;
  onPress(): void;
}

export function FilterChip({name, value, onPress}: FilterChipProps): ReactNode {
  const colors = useColors();
  const textColor = value ? 'onPrimary' : 'text';
  const backgroundColor = value ? colors.primary : colors.card;
  const borderColor = value ? colors.primary : colors.border;
  return (
    <Touchable
      aria-label={value ? `${name}: ${value}` : name}
      onPress={onPress}
      style={[styles.chip, {backgroundColor, borderColor}]}>
      <AppText variant="label" color={textColor}>
        {value ?? name}
      </AppText>
      <Icon name="chevron-down" color={textColor} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
