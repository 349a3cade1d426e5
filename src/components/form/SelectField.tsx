import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../basic/AppText';
import {Icon, type IconName} from '../basic/Icon';
import {Column} from '../basic/Layout';
import {Touchable} from '../basic/Touchable';
import {FieldFrame, useFieldBoxStyle} from './FieldFrame';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  error?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens a sheet. */
export function SelectField({
  label,
  value,
  error,
  icon = 'chevron-down',
  onPress,
}: SelectFieldProps): ReactNode {
  const {t} = useTranslation();
  const boxStyle = useFieldBoxStyle(Boolean(error));
  const text = value || t('common.choose');
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={boxStyle}>
        <Column isFlexible>
          <AppText color={value ? 'text' : 'muted'}>{text}</AppText>
        </Column>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}
