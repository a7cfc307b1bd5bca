import type { MinorUnits } from '@/core/money';

import { CONFIDENCE, MIN_RELIABLE_CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import type { ExactSource } from '../findExactSource';

interface CompetingTotals {
  sourceKind: ExactSource['kind'] | undefined;
  stated: FieldReading<MinorUnits> | null | undefined;
  printed: FieldReading<MinorUnits> | null;
  withheldAmount: MinorUnits;
}

/** Chooses between the total of an e-invoice or a QR code and the printed one. */
export function reconcileTotals(totals: CompetingTotals): FieldReading<MinorUnits> | null {
  const { sourceKind, stated, printed, withheldAmount } = totals;
  if (!stated || !printed) return stated ?? printed;
  if (sourceKind === 'e-invoice' || stated.value === printed.value) return stated;

  // Spanish codes state the total before withholding.
  if (stated.value === printed.value + withheldAmount) {
    return { ...printed, confidence: CONFIDENCE.confirmed };
  }
  // A transfer can be for an installment, or for the rest after a deposit.
  if (sourceKind === 'payment-code' && printed.confidence >= MIN_RELIABLE_CONFIDENCE) {
    return printed;
  }

  const isContradicted = printed.confidence >= CONFIDENCE.confirmed && stated.location === null;
  return isContradicted ? { ...stated, confidence: CONFIDENCE.low } : stated;
}
