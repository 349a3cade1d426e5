import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {Tone} from '../../theme/colors';
import {CONTROL_HEIGHT, SPACE} from '../../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, IconDisc, type IconName} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';

export function ListGroup({children}: {children: ReactNode}): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListRowProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  /** Text or an element at the end of the row. It wraps below when space is short. */
  value?: ReactNode;
  /** An element at the end of the second line. */
  detailValue?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

export function ListRow({
  label,
  detail,
  value,
  detailValue,
  icon,
  tone,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row style={styles.row}>
      {icon && <IconDisc name={icon} tone={tone} size={36} />}
      <View style={styles.content}>
        <Row isSpread style={styles.line}>
          <AppText variant="label">{label}</AppText>
          {typeof value === 'string' ? (
            <AppText color="muted">{value}</AppText>
          ) : (
            value
          )}
        </Row>
        {detail ? (
          <Row isSpread style={styles.line}>
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
            {detailValue}
          </Row>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" size={20} />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: 0, gap: 0},
  row: {minHeight: CONTROL_HEIGHT, paddingVertical: SPACE.md},
  content: {flex: 1, gap: 2},
  line: {columnGap: SPACE.sm, rowGap: 2},
});
