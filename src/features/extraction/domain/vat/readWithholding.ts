import type { MinorUnits } from '@/core/money';

import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import type { PrintedDocument } from '../parseDocument';

/** Reads the income tax (IRPF) that a Spanish invoice subtracts from its total, without the sign. */
export function readWithholding({ amounts }: PrintedDocument): FieldReading<MinorUnits> | null {
  const candidates = amounts.filter(({ role, value }) => role === 'withholding' && value > 0);
  const amount = candidates.at(-1);
  return amount ? createTextReading(amount.value, CONFIDENCE.likely, amount) : null;
}
