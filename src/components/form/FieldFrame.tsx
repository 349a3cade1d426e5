import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {CONTROL_HEIGHT, RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Column} from '../basic/Layout';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  useAnnouncement(message);
  return message ? (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  ) : null;
}

interface FieldFrameProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  error,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function useFieldBoxStyle(
  hasError: boolean,
  isFocused = false,
): StyleProp<ViewStyle> {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.fieldBorder;
  return [
    styles.box,
    {
      backgroundColor: colors.card,
      borderColor: hasError ? colors.danger : validBorderColor,
    },
    isFocused && styles.focused,
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  focused: {borderWidth: 2, paddingHorizontal: SPACE.md - 1},
});
