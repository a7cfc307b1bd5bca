import { getOrCreate } from '@/core/getOrCreate';
import { normalizeText } from '@/core/normalizeText';

const NON_ALPHANUMERIC_CHARACTERS = /[^\p{L}\p{N}]+/gu;

/** The Inbox requests the key of every receipt after each write. */
const keysByMerchant = new Map<string, string | null>();

function createMerchantKey(merchant: string): string | null {
  return normalizeText(merchant).replace(NON_ALPHANUMERIC_CHARACTERS, '') || null;
}

/** Returns one key for all spellings that differ only in case, accents, spacing or punctuation. */
export function getMerchantKey(merchant: string | null): string | null {
  return merchant === null ? null : getOrCreate(keysByMerchant, merchant, createMerchantKey);
}
