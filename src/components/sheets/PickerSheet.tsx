import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Icon} from '../basic/Icon';
import {Column, Row} from '../basic/Layout';
import {Touchable} from '../basic/Touchable';
import {Sheet, type SheetProps} from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface PickerSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: PickerOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
}

export function PickerSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
              style={[
                styles.option,
                isSelected && {backgroundColor: colors.accentTint},
              ]}>
              <Row>
                <Column gap="xs" isFlexible>
                  <AppText>{option.label}</AppText>
                  {option.detail ? (
                    <AppText variant="caption" color="muted">
                      {option.detail}
                    </AppText>
                  ) : null}
                </Column>
                {isSelected && <Icon name="check" color="accent" />}
              </Row>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {padding: SPACE.md, borderRadius: RADIUS.field},
});
