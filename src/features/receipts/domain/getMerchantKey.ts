import { normalizeText } from '@/core/normalizeText';

const NON_ALPHANUMERIC_CHARACTERS = /[^\p{L}\p{N}]+/gu;

/** Returns one key for all spellings that differ only in case, accents, spacing or punctuation. */
export function getMerchantKey(merchant: string | null): string | null {
  if (merchant === null) return null;
  return normalizeText(merchant).replace(NON_ALPHANUMERIC_CHARACTERS, '') || null;
}
