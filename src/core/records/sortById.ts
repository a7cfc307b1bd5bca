/**
 * Batches in id order touch few storage partitions. The ids, which must be unique, are sorted
 * without a comparator, because calling one is slow without a JIT.
 */
export function sortById<TItem extends { id: string }>(items: readonly TItem[]): TItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.keys()].sort().flatMap((id) => itemsById.get(id) ?? []);
}
