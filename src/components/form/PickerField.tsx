import {useState, type ReactNode} from 'react';
import {PickerSheet, type PickerOption} from '../sheets/PickerSheet';
import {SelectField} from './SelectField';

interface PickerFieldProps {
  label: string;
  options: PickerOption<string>[];
  value: string | undefined;
  error?: string;
  onChange(value: string): void;
}

/** A field that opens its own sheet of options. */
export function PickerField({
  label,
  options,
  value,
  error,
  onChange,
}: PickerFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={options.find(option => option.value === value)?.label}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
