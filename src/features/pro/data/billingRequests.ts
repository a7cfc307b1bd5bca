import { applyTimeout } from '@/core/timeout';
import type { Billing } from '@/infrastructure/services/billing';

import type { PurchaseOutcome, StorePrice } from '../domain/purchaseState';

const PRICE_TIMEOUT_MS = 10_000;

export async function requestPrice(billing: Billing): Promise<StorePrice> {
  try {
    const formattedPrice = await applyTimeout(billing.getFormattedPrice(), PRICE_TIMEOUT_MS);
    return { kind: 'available', formattedPrice };
  } catch {
    return { kind: 'unavailable' };
  }
}

export async function requestPurchase(billing: Billing): Promise<PurchaseOutcome> {
  try {
    const result = await billing.purchasePro();
    return result === 'purchased' ? 'unlocked' : result;
  } catch {
    return 'purchaseFailed';
  }
}

export async function requestRestore(billing: Billing): Promise<PurchaseOutcome> {
  try {
    return (await billing.restore()) ? 'unlocked' : 'nothingToRestore';
  } catch {
    return 'restoreFailed';
  }
}

export async function requestOwnership(
  billing: Billing,
): Promise<'owned' | 'notOwned' | 'unknown'> {
  try {
    return (await billing.isOwned()) ? 'owned' : 'notOwned';
  } catch {
    return 'unknown';
  }
}
