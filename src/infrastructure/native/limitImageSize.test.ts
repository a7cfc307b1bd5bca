import { limitImageSize } from './limitImageSize';

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 4000, height: 3000 },
    { width: 2000, height: 1500 },
  ],
])('scales the longer side of %j to the maximum', (size, expectedSize) => {
  expect(limitImageSize(size, 2000)).toEqual(expectedSize);
});

it('never enlarges', () => {
  expect(limitImageSize({ width: 300, height: 400 }, 2000)).toEqual({ width: 300, height: 400 });
});

it('keeps at least one pixel of a very narrow image', () => {
  expect(limitImageSize({ width: 2, height: 9000 }, 200)).toEqual({ width: 1, height: 200 });
});
