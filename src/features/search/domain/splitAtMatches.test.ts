import { parseSearchQuery } from './parseSearchQuery';
import { splitAtMatches } from './splitAtMatches';

it('marks the original characters although normalization changes the length', () => {
  expect(splitAtMatches('Straßencafé Süd', parseSearchQuery('cafe'))).toEqual([
    { text: 'Straßen', isMatch: false },
    { text: 'café', isMatch: true },
    { text: ' Süd', isMatch: false },
  ]);
});
