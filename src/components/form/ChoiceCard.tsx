import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Card} from '../basic/Card';
import {Icon, IconDisc, type IconName} from '../basic/Icon';
import {Column, Row} from '../basic/Layout';

interface ChoiceCardProps {
  label: string | ReactElement;
  detail?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One of several exclusive choices. */
export function ChoiceCard({
  label,
  detail,
  icon,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        isSelected && [styles.selected, {borderColor: colors.accent}],
        isDisabled && {backgroundColor: colors.mutedTint},
      ]}>
      <Row>
        {icon && (
          <IconDisc name={icon} tone={isDisabled ? 'muted' : 'accent'} />
        )}
        <Column gap="xs" isFlexible>
          {typeof label === 'string' ? (
            <AppText variant="title" color={isDisabled ? 'muted' : 'text'}>
              {label}
            </AppText>
          ) : (
            <Row>{label}</Row>
          )}
          {detail ? (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          ) : null}
        </Column>
        {!isDisabled && (
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'muted'}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: {borderWidth: 2, padding: SPACE.lg - 1},
});
