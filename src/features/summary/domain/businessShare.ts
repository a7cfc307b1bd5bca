import type { AreaFilter } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';

import { mapAmounts, type ReceiptAmounts, ZERO_AMOUNTS } from './receiptAmounts';

/** `businessSharePercent` applies to business expenses only. */
export function getBusinessPercent(receipt: Receipt): number {
  if (receipt.area !== 'business') return 0;
  return receipt.direction === 'expense' ? receipt.businessSharePercent : 100;
}

/** A partly private business expense is in both areas. */
export function isInArea(receipt: Receipt, area: AreaFilter): boolean {
  switch (area) {
    case 'overall':
      return true;
    case 'business':
      return getBusinessPercent(receipt) > 0;
    case 'private':
      return receipt.area !== 'rental' && getBusinessPercent(receipt) < 100;
    case 'rental':
      return receipt.area === 'rental';
  }
}

/** Rounds half away from zero, so that a refund cancels its purchase. */
function calculateShare(amount: MinorUnits, percent: number): MinorUnits {
  const magnitude = Math.round((Math.abs(amount) * percent) / 100);
  // Adding zero converts -0 to 0.
  return Math.sign(amount) * magnitude + 0;
}

export function getBusinessShare(amounts: ReceiptAmounts, businessPercent: number): ReceiptAmounts {
  if (businessPercent === 100) return amounts;
  if (businessPercent === 0) return ZERO_AMOUNTS;
  return mapAmounts(amounts, (amount) => calculateShare(amount, businessPercent));
}

/** Subtracts the business share, so that the two parts add up to the cent. */
export function getRemainder(amounts: ReceiptAmounts, businessPercent: number): ReceiptAmounts {
  if (businessPercent === 100) return ZERO_AMOUNTS;
  if (businessPercent === 0) return amounts;
  return mapAmounts(amounts, (amount) => amount - calculateShare(amount, businessPercent));
}
