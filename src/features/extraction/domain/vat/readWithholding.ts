import type { MinorUnits } from '@/core/money';

import { sumGrossAmounts } from './vatArithmetic';
import type { VatInput } from './vatContext';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import type { PrintedDocument } from '../parseDocument';

/** Finds the income tax (IRPF) that a Spanish invoice subtracts from its total. */
export function findWithholding({ amounts }: PrintedDocument): LabeledAmount | undefined {
  return amounts.findLast(({ role, value }) => role === 'withholding' && value > 0);
}

/** `amount` is confirmed if the total before withholding is printed or follows from the VAT. */
export function readWithholding(amount: LabeledAmount, input: VatInput): FieldReading<MinorUnits> {
  const { grossAmount, amountsByValue, vatBreakdowns } = input;
  const isConfirmed =
    amountsByValue.has(grossAmount) ||
    vatBreakdowns.some((lines) => sumGrossAmounts(lines) === grossAmount);
  return createTextReading(
    amount.value,
    isConfirmed ? CONFIDENCE.confirmed : CONFIDENCE.low,
    amount,
  );
}
