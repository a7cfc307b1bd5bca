import { normalizeText } from '@/core/normalizeText';

import type { SearchTerm } from './parseSearchQuery';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the first match of each term and the parts between them. */
export function splitAtMatches(text: string, terms: readonly SearchTerm[]): TextSegment[] {
  const normalizedText = normalizeText(text);
  const matches = terms
    .map((term) => ({ start: normalizedText.indexOf(term.text), length: term.text.length }))
    .filter(({ start }) => start >= 0);

  const segments: TextSegment[] = [];
  // Normalization changes the length (ß becomes ss), so the offset is tracked per character.
  let offset = 0;
  for (const character of text.normalize('NFC')) {
    const isMatch = matches.some(({ start, length }) => offset >= start && offset < start + length);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    offset += normalizeText(character).length;
  }
  return segments;
}
