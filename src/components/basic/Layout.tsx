import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE, type SpaceSize} from '../../theme/metrics';
import {AppText} from './AppText';

interface ColumnProps extends ViewProps {
  gap?: SpaceSize;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  isFlexible,
  style,
  ...props
}: ColumnProps): ReactNode {
  return (
    <View
      {...props}
      style={[{gap: SPACE[gap]}, isFlexible && styles.flexible, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({
  isSpread,
  isWrapping = isSpread,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      {...props}
      style={[
        styles.row,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <AppText variant="label" color="muted" role="heading">
        {title}
      </AppText>
      <Column>{children}</Column>
    </Column>
  );
}

export function PageHeading({
  title,
  hint,
}: {
  title: string;
  hint?: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      {hint ? <AppText color="muted">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrapping: {flexWrap: 'wrap'},
});
