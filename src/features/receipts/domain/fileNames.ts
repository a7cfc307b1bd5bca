import trim from 'lodash/trim';

import { convertToMajorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';

/** At 4 bytes per character, a name with a date and an amount stays below the limit of 255. */
const MAX_SEGMENT_CHARACTER_COUNT = 48;
const ID_PREFIX_LENGTH = 8;
const UNSAFE_CHARACTERS = /[^\p{L}\p{N}]+/gu;
const RESERVED_WINDOWS_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;

/**
 * Returns `text` as letters and digits separated by hyphens, which is a valid file or directory
 * name on every system and has no URI delimiter. The result is empty if `text` has neither.
 */
export function createPathSegment(text: string): string {
  const characters = [...trim(text.normalize('NFC').replace(UNSAFE_CHARACTERS, '-'), '-')];
  const segment = trim(characters.slice(0, MAX_SEGMENT_CHARACTER_COUNT).join(''), '-');
  return RESERVED_WINDOWS_NAME.test(segment) ? `${segment}_` : segment;
}

/** Returns `date_merchant_amount`, without an extension. The id replaces a missing merchant. */
export function createReceiptBaseName(receipt: Receipt): string {
  const { id, date, merchant, grossAmount, currency } = receipt;
  const name = createPathSegment(merchant ?? '') || id.slice(0, ID_PREFIX_LENGTH);
  const amount = grossAmount === null ? null : convertToMajorUnits(grossAmount, currency);
  return [date, name, amount].filter((part) => part !== null).join('_');
}
