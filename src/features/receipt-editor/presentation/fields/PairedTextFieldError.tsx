import type { ReactElement } from 'react';

import { PairedFieldError } from '@/components/forms/PairedFieldError';

import type { TextFieldName } from '../../domain/receiptFormValues';
import { useEditor } from '../form/useEditor';
import { useFormErrorFormatter } from '../form/useFormErrorFormatter';

export function PairedTextFieldError({ name }: { name: TextFieldName }): ReactElement {
  const { control } = useEditor();
  const formatError = useFormErrorFormatter();

  return <PairedFieldError control={control} name={name} formatError={formatError} />;
}
