import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Row} from '../basic/Layout';
import {Touchable} from '../basic/Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="xs"
      isWrapping
      style={[styles.track, {backgroundColor: colors.mutedTint}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors.primary},
            ]}>
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'muted'}
              isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {padding: SPACE.xs, borderRadius: RADIUS.card},
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
