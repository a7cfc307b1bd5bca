import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { InputField, type InputFieldProps } from './InputField';

interface FormInputFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  InputFieldProps,
  'value' | 'errorMessage' | 'ref'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  /** Converts the resolver's error message, such as an error code, to the displayed text. */
  formatError?: (message: string) => string;
}

/** An `InputField` that react-hook-form controls. */
export function FormInputField<TValues extends FieldValues, TOutput>({
  control,
  name,
  formatError,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormInputFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange: setValue, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  const message = fieldState.error?.message;

  return (
    <InputField
      {...fieldProps}
      ref={registerInput}
      value={value}
      errorMessage={message && formatError ? formatError(message) : message}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
