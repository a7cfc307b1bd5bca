import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, get, useFormState } from 'react-hook-form';

import { useLayout } from '@/infrastructure/theme/useLayout';

import { FieldError } from './FieldError';

interface PairedFieldErrorProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  formatError?: (message: string) => string;
}

/** Shows the error of a field with `isPaired` below the row. A stacked field shows its own. */
export function PairedFieldError<TValues extends FieldValues, TOutput>({
  control,
  name,
  formatError,
}: PairedFieldErrorProps<TValues, TOutput>): ReactElement | null {
  const { isStacked } = useLayout();
  const formState = useFormState({ control, name });
  const message: string | undefined = get(formState, `errors.${name}.message`);

  if (isStacked) return null;
  return <FieldError message={message && formatError ? formatError(message) : message} />;
}
