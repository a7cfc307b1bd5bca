import type { ReactElement } from 'react';

import { FormInputField } from '@/components/forms/FormInputField';
import type { InputFieldProps } from '@/components/forms/InputField';

import type { TextFieldName } from '../../domain/receiptFormValues';
import { useEditor } from '../form/useEditor';
import { useFormErrorFormatter } from '../form/useFormErrorFormatter';

export function TextField(fieldProps: InputFieldProps & { name: TextFieldName }): ReactElement {
  const { control } = useEditor();
  const formatError = useFormErrorFormatter();

  return <FormInputField control={control} formatError={formatError} {...fieldProps} />;
}
