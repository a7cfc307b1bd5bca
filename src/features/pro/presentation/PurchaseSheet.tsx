// PLACEHOLDER
export function PurchaseSheet(): null {
  return null;
}
