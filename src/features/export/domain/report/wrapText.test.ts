import { wrapText } from './wrapText';

it.each([
  ['ab cd', ['ab cd']],
  ['ab cd ef', ['ab cd', 'ef']],
  ['abcde fghij', ['abcde', 'fghij']],
  ['abcdefghijkl m', ['abcde', 'fghij', 'kl m']],
])('wraps %j at five characters', (text, expectedLines) => {
  expect(wrapText(text, 5, (part) => part.length)).toEqual(expectedLines);
});
