import { normalizeText } from './normalizeText';

it.each([
  ['РОМАШКА', 'ромашка'],
  ['Café Núñez', 'cafe nunez'],
  ['MÜLLER', 'muller'],
  ['Straße', 'strasse'],
  ['Пятёрочка', 'пятерочка'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
