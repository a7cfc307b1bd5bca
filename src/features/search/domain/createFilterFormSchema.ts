import { z } from 'zod';

import type { CurrencyCode } from '@/core/currencies';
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
  const amountSchema = z.string().transform((text, context) => {
    if (text.trim() === '') return null;

    const amount = parseAmountInput(text, currency, groupSeparator);
    if (amount !== null) return Math.abs(amount);
    context.addIssue({ code: 'custom', message: messages.invalidAmount });
    return z.NEVER;
  });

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
