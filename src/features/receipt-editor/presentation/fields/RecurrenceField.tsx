import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { RepeatField } from '@/features/recurring/presentation/RepeatField';

import { useEditor } from '../form/useEditor';
import { useFieldValue } from '../form/useFieldValue';
import { useFormErrorFormatter } from '../form/useFormErrorFormatter';

export function RecurrenceField(): ReactElement {
  const { control, receipt } = useEditor();
  const { field, fieldState } = useController({ control, name: 'recurrenceInterval' });
  const date = useFieldValue('date');
  const formatError = useFormErrorFormatter();
  const errorCode = fieldState.error?.message;

  return (
    <RepeatField
      recurringEntryId={receipt.recurringEntryId}
      startDate={date}
      value={field.value}
      errorMessage={errorCode && formatError(errorCode)}
      onChange={field.onChange}
    />
  );
}
