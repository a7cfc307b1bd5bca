// PLACEHOLDER
export function UnreadableDataBanner(): null {
  return null;
}
