import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SIGN_IN_CODE_LENGTH, toHalfWidth} from '@lutong/contract';
import {AppText, FieldFrame, Row, useFieldBoxStyle} from '../../../components';
import {COMPACT_FONT_SCALE_LIMIT} from '../../../theme/metrics';

interface DigitBoxProps {
  digit: string;
  hasError: boolean;
  isActive: boolean;
}

function DigitBox({digit, hasError, isActive}: DigitBoxProps): ReactNode {
  const boxStyle = useFieldBoxStyle(hasError, isActive);
  return (
    <View style={[boxStyle, styles.box]}>
      <AppText
        variant="sheetTitle"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {digit}
      </AppText>
    </View>
  );
}

interface CodeBoxesProps {
  code: string;
  error: string | undefined;
  onChange(code: string): void;
}

/** Six boxes under one field, so that paste and SMS autofill work. */
export function CodeBoxes({code, error, onChange}: CodeBoxesProps): ReactNode {
  const {t} = useTranslation();
  return (
    <FieldFrame label={t('signIn.code')} error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_item, index) => (
            <DigitBox
              key={index}
              digit={code.charAt(index)}
              hasError={Boolean(error)}
              isActive={index === code.length}
            />
          ))}
        </Row>
        <TextInput
          aria-label={t('signIn.code')}
          value={code}
          onChangeText={text =>
            onChange(
              toHalfWidth(text)
                .replace(/\D/g, '')
                .slice(0, SIGN_IN_CODE_LENGTH),
            )
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, justifyContent: 'center', paddingHorizontal: 0},
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, fontSize: 1},
});
