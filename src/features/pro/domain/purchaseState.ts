/** The result of a purchase or a restore. `notSaved`: the store confirmed, but the write failed. */
export type PurchaseOutcome =
  | 'unlocked'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'notSaved';

/** `refunded`: the store no longer lists a purchase that this device had cached. */
export type PurchaseNotice = Exclude<PurchaseOutcome, 'unlocked'> | 'refunded';

export type StorePrice =
  { kind: 'loading' } | { kind: 'available'; formattedPrice: string } | { kind: 'unavailable' };

/** Whether `notice` describes the purchase itself rather than one attempt. */
export function isPersistentNotice(notice: PurchaseNotice | null): boolean {
  return notice === 'pending' || notice === 'refunded' || notice === 'notSaved';
}
