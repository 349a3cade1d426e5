import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {Touchable, type TouchableProps} from './Touchable';

/** A button when given `onPress`, otherwise a plain container. */
export function Card({style, children, ...props}: TouchableProps): ReactNode {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    {backgroundColor: colors.card, borderColor: colors.border},
    style,
  ];
  return props.onPress ? (
    <Touchable {...props} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
