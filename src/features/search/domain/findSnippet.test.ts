import { createReceipt } from '@test/factories/records';

import { findSnippet } from './findSnippet';
import { parseSearchQuery } from './parseSearchQuery';
import { createSearchEntry } from './searchEntry';

const ENTRY = createSearchEntry(
  createReceipt({ merchant: 'Voltwerk', note: 'Kabel for the desk' }),
  'Voltwerk\nKabel 9,90\n27" Monitor UHD\n429,00',
);

it('returns the words around the match on one line', () => {
  expect(findSnippet(ENTRY, parseSearchQuery('monitor'))).toEqual({
    source: 'ocrText',
    text: '…27" Monitor UHD 429,00',
  });
});

it('prefers the note to the recognized text', () => {
  expect(findSnippet(ENTRY, parseSearchQuery('kabel'))?.source).toBe('note');
});

it('returns null when the merchant contains every term', () => {
  expect(findSnippet(ENTRY, parseSearchQuery('volt'))).toBeNull();
});
