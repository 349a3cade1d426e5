import type {ReactNode} from 'react';
import {AppText} from '../basic/AppText';
import {Icon} from '../basic/Icon';
import {Column, Row} from '../basic/Layout';
import {Touchable} from '../basic/Touchable';
import {FieldError} from './FieldFrame';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  error?: string;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({
  label,
  isChecked,
  error,
  onChange,
}: CheckboxRowProps): ReactNode {
  return (
    <Column gap="xs">
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}>
        <Row>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'muted'}
            size={26}
          />
          <AppText>{label}</AppText>
        </Row>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}
