const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Keeps at most `maxLength` UTF-16 code units, and never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}
