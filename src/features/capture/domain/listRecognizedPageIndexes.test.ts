import { listRecognizedPageIndexes } from './listRecognizedPageIndexes';

describe('listRecognizedPageIndexes', () => {
  it.each([
    [1, [0]],
    [9, [0, 1, 2, 3, 4, 5, 6, 7, 8]],
    [40, [0, 1, 2, 3, 4, 5, 6, 7, 38, 39]],
  ])('for %i pages returns %j', (pageCount, expectedIndexes) => {
    expect(listRecognizedPageIndexes(pageCount)).toEqual(expectedIndexes);
  });
});
