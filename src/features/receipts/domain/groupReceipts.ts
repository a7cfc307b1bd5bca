import type { Receipt } from '@/core/records/receipt';

/**
 * Omits receipts whose key is null, so looking up null finds nothing. Returns a `Map` because keys
 * contain users' text, which can equal the name of an `Object` property.
 */
export function groupReceipts(
  receipts: readonly Receipt[],
  getKey: (receipt: Receipt) => string | null,
): ReadonlyMap<string | null, readonly Receipt[]> {
  const groups = new Map<string, Receipt[]>();
  receipts.forEach((receipt) => {
    const key = getKey(receipt);
    if (key === null) return;

    const group = groups.get(key);
    if (group) group.push(receipt);
    else groups.set(key, [receipt]);
  });
  return groups;
}
