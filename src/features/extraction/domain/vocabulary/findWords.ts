import { normalizeText } from '@/core/normalizeText';

import { getMatchSpan, type TextSpan } from '../layout/textSpan';

export interface Word extends TextSpan {
  /** Equal for the spellings that a recognizer confuses, such as `Summe` and `SUNNE`. */
  key: string;
}

// Explicit ranges, because an interpreter matches them much faster than \p{L}.
const LETTER = '[A-Za-zºÀ-ÖØ-öø-žЁА-яё]';
/** Letters, with the digits and brackets that are misread for `o` and `l`: `T0TAL`, `Tota]`. */
const WORD = new RegExp(`${LETTER}{1,40}(?:[01]${LETTER}{1,40})?(?:[\\]1](?=[\\s:]))?`, 'g');
/** Tills emphasize a label by spacing it: `S U M M E`. */
const SPACED_WORD = new RegExp(`(?:${LETTER} ){3,20}${LETTER}(?!${LETTER})`);
const ANY_WORD = new RegExp(`${SPACED_WORD.source}|${WORD.source}`, 'g');

/** Characters that look alike in the fonts of thermal printers. */
const CANONICAL_CHARACTERS: Record<string, string> = {
  ' ': '',
  '0': 'o',
  '1': 'i',
  ']': 'i',
  l: 'i',
  m: 'n',
  w: 'u',
  // Cyrillic. The letter о shares its key with the digit 0.
  о: 'o',
  м: 'н',
  д: 'а',
};
const CONFUSABLE_CHARACTER = /[ 01\]lmwомд]/g;
/** Shorter words would turn into each other. */
const MIN_CONFUSABLE_WORD_LENGTH = 3;
const MIN_LONG_WORD_LENGTH = 4;

function createWordKey(word: string): string {
  const normalizedWord = normalizeText(word);
  if (word.length < MIN_CONFUSABLE_WORD_LENGTH) return normalizedWord;
  return normalizedWord.replace(
    CONFUSABLE_CHARACTER,
    (character) => CANONICAL_CHARACTERS[character] ?? character,
  );
}

export function findWords(text: string): Word[] {
  return Array.from(text.matchAll(ANY_WORD), (match) => {
    const { start, end } = getMatchSpan(match);
    return { start, end, key: createWordKey(match[0]) };
  });
}

/** Shorter words are often units, currency codes or recognition noise. */
export function isLongWord({ key }: Word): boolean {
  return key.length >= MIN_LONG_WORD_LENGTH;
}

export function hasCyrillicLetter(text: string): boolean {
  return /[А-я]/.test(text);
}
