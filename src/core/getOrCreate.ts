export function getOrCreate<TKey, TValue>(
  map: Map<TKey, TValue>,
  key: TKey,
  createValue: (key: TKey) => TValue,
): TValue {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;

  const value = createValue(key);
  map.set(key, value);
  return value;
}
