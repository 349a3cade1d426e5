import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {ColorRole} from '../../theme/colors';
import {CONTROL_HEIGHT, RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'hero' | 'link' | 'inline';

interface ButtonRoles {
  text: ColorRole;
  background?: ColorRole;
}

const VARIANT_ROLES: Record<ButtonVariant, ButtonRoles> = {
  primary: {text: 'onPrimary', background: 'primary'},
  secondary: {text: 'primary', background: 'mutedTint'},
  danger: {text: 'danger', background: 'dangerTint'},
  hero: {text: 'onHero', background: 'heroInset'},
  link: {text: 'accent'},
  // Left-aligned, for a notice: the accent colour is too faint on some tints.
  inline: {text: 'text'},
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const roles = VARIANT_ROLES[variant];
  const textRole = isDisabled ? 'muted' : roles.text;
  const backgroundRole =
    roles.background && isDisabled ? 'mutedTint' : roles.background;

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={Boolean(isDisabled || isBusy)}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'inline' && styles.inline,
        backgroundRole && [
          styles.filled,
          {backgroundColor: colors[backgroundRole]},
        ],
      ]}>
      {isBusy && (
        <ActivityIndicator size={20} color={colors[textRole]} aria-hidden />
      )}
      {!isBusy && icon && <Icon name={icon} color={textRole} size={20} />}
      <AppText
        variant={backgroundRole ? 'title' : 'label'}
        color={textRole}
        isCentered={variant !== 'inline'}>
        {label}
      </AppText>
      {variant === 'inline' && (
        <Icon name="chevron-right" color={textRole} size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  filled: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  inline: {
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});
