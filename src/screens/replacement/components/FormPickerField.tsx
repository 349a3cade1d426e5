import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {PickerField, type PickerOption} from '../../../components';
import {formatFieldError} from '../../../i18n/format';
import type {ReplacementForm} from '../replacementForm';

interface FormPickerFieldProps {
  form: ReplacementForm;
  name: 'targetId' | 'pickupOfficeId';
  label: string;
  options: PickerOption<string>[];
  /** Replaces the default, which stores the value in the form. */
  onSelect?(value: string): void;
}

export function FormPickerField({
  form,
  name,
  label,
  options,
  onSelect,
}: FormPickerFieldProps): ReactNode {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <PickerField
      label={label}
      options={options}
      value={field.value}
      error={formatFieldError(fieldState.error)}
      onChange={onSelect ?? field.onChange}
    />
  );
}
