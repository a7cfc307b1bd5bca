import type { z } from 'zod';

import { type Language, LANGUAGES } from '@/core/records/fields';
import { createNumberFormatters } from '@/infrastructure/localization/createNumberFormatters';
import { createReceiptFormValues } from '@test/factories/createReceiptFormValues';

import { createAmountCodec } from './amountText';
import { createReceiptFormSchema } from './receiptFormSchema';
import type { ReceiptFormValues, SubmittedValues } from './receiptFormValues';

function parseForm(
  values: Partial<ReceiptFormValues>,
  { language = 'en', baseCurrency = 'EUR' }: { language?: Language; baseCurrency?: string } = {},
): z.ZodSafeParseResult<SubmittedValues> {
  const amountCodec = createAmountCodec('EUR', createNumberFormatters(language));
  const schema = createReceiptFormSchema({ amountCodec, baseCurrency, isTotalRequired: true });
  return schema.safeParse({ ...createReceiptFormValues(), ...values });
}

describe.each(LANGUAGES)('in the language %s', (language) => {
  it.each([
    ['7,45', 745],
    ['7.45', 745],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['-35,70', -3570],
    ['0', 0],
  ])('reads the total %s as %i', (grossAmount, expected) => {
    expect(parseForm({ grossAmount }, { language }).data?.grossAmount).toBe(expected);
  });

  it.each(['1,08', '1.08', '1.080'])('reads the rate %s as 1.08', (manualRate) => {
    expect(parseForm({ manualRate }, { language }).data?.manualRate).toBe('1.08');
  });
});

it('reads a rate to the ruble as rubles per foreign unit', () => {
  expect(parseForm({ manualRate: '80' }, { baseCurrency: 'RUB' }).data?.manualRate).toBe('0.0125');
});

it('converts blank text to null', () => {
  expect(parseForm({ merchant: '  ' }).data?.merchant).toBeNull();
});

it.each([
  ['totalRequired', { grossAmount: '' }],
  ['invalidAmount', { grossAmount: '7.455' }],
  ['invalidRate', { manualRate: '0' }],
  ['invalidRate', { manualRate: '-1' }],
  ['invalidShare', { businessSharePercent: '101' }],
  ['invalidShare', { businessSharePercent: '33.3' }],
  ['notRepeatable', { recurrenceInterval: 'monthly' as const, date: null }],
  ['tooLong', { note: 'x'.repeat(2001) }],
])('reports %s (%#)', (expectedCode, values) => {
  expect(parseForm(values).error?.issues[0]?.message).toBe(expectedCode);
});
