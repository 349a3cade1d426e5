import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../theme/metrics';
import {AppText} from '../basic/AppText';
import {IconDisc, type IconName} from '../basic/Icon';
import {Column} from '../basic/Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Column style={styles.message}>
        <IconDisc name={icon} tone="muted" size={80} />
        <AppText variant="header" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {hint}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg},
  message: {alignItems: 'center'},
});
