import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Icon,
  Row,
  Touchable,
  type IconName,
} from '../../../components';
import {SPACE} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

interface CardAction {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  onPress(): void;
}

/** Equal buttons along the bottom edge of a `Card`. */
export function CardActions({actions}: {actions: CardAction[]}): ReactNode {
  const borderColor = useColors().border;
  return (
    <Row style={[styles.bar, {borderColor}]}>
      {actions.map(({icon, label, accessibleName = label, onPress}, index) => (
        <Touchable
          key={index}
          aria-label={accessibleName}
          onPress={() => onPress()}
          style={[styles.action, index > 0 && styles.divided, {borderColor}]}>
          <Icon name={icon} color="accent" size={18} />
          <AppText variant="label" color="accent" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'stretch',
    gap: 0,
    marginHorizontal: -SPACE.lg,
    marginBottom: -SPACE.lg,
    borderTopWidth: 1,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    padding: SPACE.sm,
  },
  divided: {borderLeftWidth: 1},
});
