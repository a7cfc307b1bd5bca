import { INITIAL_ZOOM, panImage, scaleImage } from './zoom';

const BOUNDS = { image: { width: 800, height: 1600 }, viewport: { width: 400, height: 800 } };

it('keeps the focused point in position while scaling', () => {
  expect(scaleImage(INITIAL_ZOOM, 2, { x: 100, y: 400 }, BOUNDS)).toEqual({
    scale: 2,
    x: 100,
    y: 0,
  });
});

it.each([
  [0.5, 1],
  [20, 6],
])('limits the factor %d to the scale %d', (factor, expected) => {
  expect(scaleImage(INITIAL_ZOOM, factor, { x: 0, y: 0 }, BOUNDS).scale).toBe(expected);
});

it('stops panning at the edges of the image', () => {
  expect(panImage({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, BOUNDS)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
