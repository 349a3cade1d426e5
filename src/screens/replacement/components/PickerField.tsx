import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {PickerSheet, SelectField, type PickerOption} from '../../../components';
import {formatFieldError} from '../../../i18n/format';
import type {ReplacementForm} from '../replacementForm';

interface PickerFieldProps {
  form: ReplacementForm;
  name: 'targetId' | 'pickupOfficeId';
  label: string;
  options: PickerOption<string>[];
  /** Replaces the default, which stores the value in the form. */
  onSelect?(value: string): void;
}

export function PickerField({
  form,
  name,
  label,
  options,
  onSelect,
}: PickerFieldProps): ReactNode {
  const {field, fieldState} = useController({control: form.control, name});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={options.find(option => option.value === field.value)?.label}
        error={formatFieldError(fieldState.error)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={onSelect ?? field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
