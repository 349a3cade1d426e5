import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorRole} from '../../theme/colors';
import {useColors} from '../../theme/themes';
import {TEXT_VARIANTS, type TextVariant} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
