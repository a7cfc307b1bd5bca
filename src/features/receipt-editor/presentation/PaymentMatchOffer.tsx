import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { PaymentMatchBanner } from '@/features/recurring/presentation/PaymentMatchBanner';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';

import { useAmountCodec } from './form/useAmountCodec';
import { useEditor } from './form/useEditor';
import { createReceiptFormSchema } from '../domain/receiptFormSchema';

/** Compares the form's current values, while they are valid, with payments entered earlier. */
export function PaymentMatchOffer({ onAttached }: { onAttached: () => void }): ReactElement | null {
  const { control, receipt } = useEditor();
  const { baseCurrency } = useTaxSettings();
  const amountCodec = useAmountCodec();
  const values = useWatch({ control });
  // Creating the schema takes far longer than the parsing that follows each keystroke.
  const schema = useMemo(
    () => createReceiptFormSchema({ amountCodec, baseCurrency, isTotalRequired: true }),
    [amountCodec, baseCurrency],
  );
  const { data } = schema.safeParse(values);

  if (!data) return null;
  return <PaymentMatchBanner receipt={{ ...receipt, ...data }} onAttached={onAttached} />;
}
