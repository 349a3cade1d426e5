import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {formatFieldError} from '../../i18n/format';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** For a form in `onTouched` mode whose schema reports input error codes. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={() => {
        onBlur?.();
        // An empty field is reported at submit, not when the user passes through it.
        if (field.value) {
          field.onBlur();
        }
      }}
      error={formatFieldError(fieldState.error) ?? props.error}
      isValid={fieldState.isTouched && Boolean(field.value)}
    />
  );
}
