import { z } from 'zod';

import { createParsingSchema } from '@/core/createParsingSchema';
import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import { parseAmountInput } from '@/core/numberInput';

/** Refuses zero, from which the VAT lines could not be scaled again. */
export function createAmountFormSchema(
  currency: CurrencyCode,
  groupSeparator: string,
): z.ZodType<{ grossAmount: MinorUnits }, { grossAmount: string }> {
  return z.object({
    grossAmount: createParsingSchema(
      (text) => parseAmountInput(text, currency, groupSeparator) || null,
      'invalidAmount',
    ),
  });
}
