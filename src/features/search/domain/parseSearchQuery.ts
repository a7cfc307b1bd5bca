import { normalizeText } from '@/core/normalizeText';

const IGNORED_CHARACTERS = /[\p{Sc}"„“”«»]/gu;
const AMOUNT = /^[-−+]?(\d[\d.,]*)$/;
const GROUP_SEPARATORS = /[.,](?=\d{3})/g;

export interface SearchTerm {
  text: string;
  /** The term in the notation of `SearchEntry.amountText`, if it is a number. */
  amountPrefix: string | null;
}

function createSearchTerm(text: string): SearchTerm {
  const digits = AMOUNT.exec(text)?.[1];
  return { text, amountPrefix: digits?.replace(GROUP_SEPARATORS, '').replace(',', '.') ?? null };
}

export function parseSearchQuery(query: string): SearchTerm[] {
  const words = normalizeText(query)
    .replace(IGNORED_CHARACTERS, '')
    .split(/,?\s+|,$/);
  return words.filter(Boolean).map(createSearchTerm);
}
