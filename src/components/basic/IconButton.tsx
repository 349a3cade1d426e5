import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        {backgroundColor: colors.card, borderColor: colors.border},
      ]}>
      <Icon name={icon} color={isDisabled ? 'fieldBorder' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
