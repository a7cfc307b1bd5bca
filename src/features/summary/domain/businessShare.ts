import type { AreaFilter } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';

import { mapAmounts, type ReceiptAmounts, ZERO_AMOUNTS } from './receiptAmounts';

export interface Shares {
  /** `business` plus `remainder`. */
  total: ReceiptAmounts;
  business: ReceiptAmounts;
  /** The private or rental share. */
  remainder: ReceiptAmounts;
}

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

/** Makes `percent` of `amounts` business. Of two shares, one that is outside `area` is zero. */
export function splitAmounts(amounts: ReceiptAmounts, percent: number, area: AreaFilter): Shares {
  if (percent === 100) return { total: amounts, business: amounts, remainder: ZERO_AMOUNTS };
  if (percent === 0) return { total: amounts, business: ZERO_AMOUNTS, remainder: amounts };

  const business = mapAmounts(amounts, (amount) => calculateShare(amount, percent));
  if (area === 'business') return { total: business, business, remainder: ZERO_AMOUNTS };

  // Subtracting makes the two shares add up to the cent.
  const remainder = mapAmounts(amounts, (amount) => amount - calculateShare(amount, percent));
  if (area === 'private') return { total: remainder, business: ZERO_AMOUNTS, remainder };
  return { total: amounts, business, remainder };
}
