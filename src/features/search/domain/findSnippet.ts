import { normalizeText } from '@/core/normalizeText';

import type { SearchTerm } from './parseSearchQuery';
import type { SearchEntry } from './searchEntry';

const LEADING_WORD_COUNT = 1;
const TRAILING_WORD_COUNT = 12;

export interface Snippet {
  source: 'note' | 'documentNumber' | 'ocrText';
  text: string;
}

function containsTerm(text: string, terms: readonly SearchTerm[]): boolean {
  const normalizedText = normalizeText(text);
  return terms.some((term) => normalizedText.includes(term.text));
}

function extractContext(text: string, terms: readonly SearchTerm[]): string {
  const words = text.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => containsTerm(word, terms));
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const endIndex = matchIndex + 1 + TRAILING_WORD_COUNT;
  const context = words.slice(startIndex, endIndex).join(' ');
  return (startIndex > 0 ? '…' : '') + context + (endIndex < words.length ? '…' : '');
}

/** Returns the text around a match that the merchant's name does not already show. */
export function findSnippet(
  { receipt, ocrText }: SearchEntry,
  terms: readonly SearchTerm[],
): Snippet | null {
  const remainingTerms = terms.filter((term) => !containsTerm(receipt.merchant ?? '', [term]));
  const candidates: Snippet[] = [
    { source: 'note', text: receipt.note ?? '' },
    { source: 'documentNumber', text: receipt.documentNumber ?? '' },
    { source: 'ocrText', text: ocrText },
  ];
  const match = candidates.find(({ text }) => containsTerm(text, remainingTerms));
  return match ? { ...match, text: extractContext(match.text, remainingTerms) } : null;
}
