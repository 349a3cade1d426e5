import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {FONT_FAMILIES} from '../../theme/typography';
import {AppText} from '../basic/AppText';
import {Icon} from '../basic/Icon';
import {FieldFrame, useFieldBoxStyle} from './FieldFrame';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  isValid?: boolean;
  prefix?: string;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  isValid,
  prefix,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);

  return (
    <FieldFrame label={label} error={error}>
      <View style={boxStyle}>
        {prefix ? (
          <AppText variant="title" color="muted" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {color: colors.text},
          ]}
        />
        {isValid && !error && (
          <Icon name="check-circle" color="success" size={20} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: {flexShrink: 0},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});
