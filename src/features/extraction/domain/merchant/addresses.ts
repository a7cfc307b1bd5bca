import type { Row } from '../layout/row';
import { hasTerm, type Term } from '../vocabulary/findTerms';
import { findWords } from '../vocabulary/findWords';

const POSTAL_CODE = /(?<![\d-])\d{5,6}[ ,-]{1,3}\p{L}[\p{L}.]|\b[A-Z]{2},? \d{5}\b/u;
const STREET_WITH_NUMBER = /(?:stra(?:ß|ss)e|str\.|weg|platz|allee|gasse) ?\d|^C\/|^No\.? ?\d/i;
const CITY_AND_STATE = /[a-z], ?[A-Z]{2}$/;
const CITY_NAME = String.raw`\p{L}{3,30}(?:[ -]\p{L}{3,30})?`;
/** The city follows the postal code in Europe, and precedes it with its state in the US. */
const CITY = new RegExp(
  String.raw`(?<=\b\d{5,6}[ ,-]{1,3})${CITY_NAME}|${CITY_NAME},? [A-Z]{2}(?=,? \d{5}\b)`,
  'u',
);
/** Most rows have none, and this test is cheaper than `CITY`. */
const POSSIBLE_POSTAL_CODE = /\b\d{5,6}\b/;

export function isAddress(text: string, terms: readonly Term[]): boolean {
  return (
    (hasTerm(terms, 'street') && /\d/.test(text)) ||
    [POSTAL_CODE, STREET_WITH_NUMBER, CITY_AND_STATE].some((pattern) => pattern.test(text))
  );
}

/** Returns the word keys of the cities that `rows` print with a postal code. */
export function findCityKeys(rows: readonly Row[]): Set<string> {
  const words = rows
    .filter(({ text }) => POSSIBLE_POSTAL_CODE.test(text))
    .flatMap(({ text }) => findWords(CITY.exec(text)?.[0] ?? ''));
  return new Set(words.map(({ key }) => key));
}
