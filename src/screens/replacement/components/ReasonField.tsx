import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {REPLACEMENT_REASONS} from '@lutong/contract';
import {ChoiceChip, FieldFrame, Row} from '../../../components';
import {formatFieldError} from '../../../i18n/format';
import type {ReplacementForm} from '../replacementForm';

export function ReasonField({form}: {form: ReplacementForm}): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'reason',
  });
  return (
    <FieldFrame
      label={t('applications.reason')}
      error={formatFieldError(fieldState.error)}>
      <Row
        role="radiogroup"
        aria-label={t('applications.reason')}
        gap="sm"
        isWrapping>
        {REPLACEMENT_REASONS.map(reason => (
          <ChoiceChip
            key={reason}
            label={t(`applicationReasons.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
