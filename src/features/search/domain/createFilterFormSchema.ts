import { z } from 'zod';

import { allowBlankText } from '@/core/allowBlankText';
import { createParsingSchema } from '@/core/createParsingSchema';
import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import { parseAmountInput } from '@/core/numberInput';
import { AREAS } from '@/core/records/fields';

import type { SearchFilters } from './searchFilters';

export interface FilterFormValues extends Pick<SearchFilters, 'year' | 'area'> {
  minAmount: string;
  maxAmount: string;
}

interface FilterFormOptions {
  currency: CurrencyCode;
  groupSeparator: string;
  messages: Record<'invalidAmount' | 'invalidRange', string>;
}

export function createFilterFormSchema({
  currency,
  groupSeparator,
  messages,
}: FilterFormOptions): z.ZodType<SearchFilters, FilterFormValues> {
  function parseUnsignedAmount(text: string): MinorUnits | null {
    const amount = parseAmountInput(text, currency, groupSeparator);
    return amount === null ? null : Math.abs(amount);
  }

  const amountSchema = allowBlankText(
    createParsingSchema(parseUnsignedAmount, messages.invalidAmount),
  );

  return z
    .object({
      year: z.int().nullable(),
      area: z.enum(AREAS).nullable(),
      minAmount: amountSchema,
      maxAmount: amountSchema,
    })
    .refine(({ minAmount, maxAmount }) => (minAmount ?? 0) <= (maxAmount ?? Infinity), {
      path: ['maxAmount'],
      message: messages.invalidRange,
    });
}
