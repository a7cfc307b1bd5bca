import { z } from 'zod';

import { allowBlankText } from '@/core/allowBlankText';
import { createParsingSchema } from '@/core/createParsingSchema';
import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString } from '@/core/money';
import { parseDecimalInput } from '@/core/numberInput';
import {
  MAX_DOCUMENT_NUMBER_LENGTH,
  MAX_MERCHANT_LENGTH,
  MAX_NOTE_LENGTH,
  receiptSchema,
} from '@/core/records/receipt';
import { RECURRENCE_INTERVALS } from '@/core/records/recurringEntry';
import { isRepeatable } from '@/features/recurring/domain/isRepeatable';

import type { AmountCodec } from './amountText';
import { parseRate } from './rateText';
import { FILING_SOURCES, type ReceiptFormValues, type SubmittedValues } from './receiptFormValues';

/** The message of each validation issue is one of these codes. */
export type FormErrorCode =
  | 'totalRequired'
  | 'invalidAmount'
  | 'invalidRate'
  | 'invalidShare'
  | 'invalidVatRate'
  | 'tooLong'
  | 'notRepeatable';

interface SchemaOptions {
  amountCodec: AmountCodec;
  baseCurrency: CurrencyCode;
  /** A receipt with a file can be completed later; an entry without one cannot. */
  isTotalRequired: boolean;
}

function createTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return allowBlankText(z.string().max(maxLength, 'tooLong' satisfies FormErrorCode));
}

function parsePercent(text: string): DecimalString | null {
  const percent = parseDecimalInput(text.replace('%', ''));
  return percent !== null && Number(percent) >= 0 && Number(percent) <= 100 ? percent : null;
}

function parseIntegerPercent(text: string): number | null {
  const percent = parsePercent(text);
  return percent !== null && Number.isInteger(Number(percent)) ? Number(percent) : null;
}

export const vatRateFormSchema = z.object({
  vatRate: createParsingSchema(parsePercent, 'invalidVatRate'),
});

/** The fields that pickers and switches set, which need no parsing. */
const pickedFieldsSchema = receiptSchema
  .pick({
    direction: true,
    isDirectionConfirmed: true,
    currency: true,
    date: true,
    paymentDate: true,
    isVatDeductible: true,
    area: true,
    folderId: true,
    category: true,
  })
  .extend({
    filingSource: z.enum(FILING_SOURCES),
    attachment: z.object({ uri: z.string(), name: z.string() }).nullable(),
    recurrenceInterval: z.enum(RECURRENCE_INTERVALS).nullable(),
  });

/** Returns the schema that converts the form's texts to the values of a receipt. */
export function createReceiptFormSchema({
  amountCodec,
  baseCurrency,
  isTotalRequired,
}: SchemaOptions): z.ZodType<SubmittedValues, ReceiptFormValues> {
  const amountSchema = allowBlankText(
    createParsingSchema(amountCodec.parseAmount, 'invalidAmount'),
  );
  const lineAmountSchema = amountSchema.transform((amount) => amount ?? 0);
  const vatLineSchema = z
    .object({
      vatRate: z.string().nullable(),
      grossAmount: lineAmountSchema,
      vatAmount: lineAmountSchema,
      isRemainder: z.boolean(),
      isCalculated: z.boolean(),
    })
    .transform(({ vatRate, grossAmount, vatAmount }) => ({ vatRate, grossAmount, vatAmount }));

  return pickedFieldsSchema
    .extend({
      merchant: createTextSchema(MAX_MERCHANT_LENGTH),
      documentNumber: createTextSchema(MAX_DOCUMENT_NUMBER_LENGTH),
      note: createTextSchema(MAX_NOTE_LENGTH),
      grossAmount: amountSchema.refine(
        (amount) => amount !== null || !isTotalRequired,
        'totalRequired' satisfies FormErrorCode,
      ),
      withholdingAmount: amountSchema,
      vatLines: z.array(vatLineSchema),
      manualRate: allowBlankText(
        createParsingSchema((text) => parseRate(text, baseCurrency), 'invalidRate'),
      ),
      businessSharePercent: createParsingSchema(parseIntegerPercent, 'invalidShare'),
    })
    .refine((values) => values.recurrenceInterval === null || isRepeatable(values), {
      path: ['recurrenceInterval'],
      error: 'notRepeatable' satisfies FormErrorCode,
    });
}
