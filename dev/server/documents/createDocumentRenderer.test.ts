import { type Canvas, loadImage } from '@napi-rs/canvas';

import { addExifOrientation } from '@test/factories/addExifOrientation';
import { createMemoryFileSystem } from '@test/fakes/createMemoryFileSystem';

import { createDocumentRenderer } from './createDocumentRenderer';
import { createWhiteCanvas } from './createWhiteCanvas';
import { drawScaledImage } from './drawScaledImage';

/** Returns a white image of 80 by 40 pixels with a black top-left corner. */
function createImageBytes(mimeType: 'image/jpeg' | 'image/png'): Buffer {
  const canvas = createWhiteCanvas(80, 40);
  const context = canvas.getContext('2d');
  context.fillStyle = 'black';
  context.fillRect(0, 0, 16, 16);
  return mimeType === 'image/png' ? canvas.encodeSync('png') : canvas.encodeSync('jpeg');
}

async function renderImage(bytes: Uint8Array, maxDimension = 1000): Promise<Canvas> {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeBytes('file:///source', bytes);
  const { uri } = await createDocumentRenderer(fileSystem).renderImage(
    'file:///source',
    maxDimension,
  );
  return drawScaledImage(await loadImage(await fileSystem.readBytes(uri)), 1);
}

describe('renderImage', () => {
  it.each([
    { orientation: 3, expectedSize: [80, 40], x: 76, y: 36 },
    { orientation: 6, expectedSize: [40, 80], x: 36, y: 4 },
    { orientation: 8, expectedSize: [40, 80], x: 4, y: 76 },
  ])('applies EXIF orientation $orientation', async ({ orientation, expectedSize, x, y }) => {
    const canvas = await renderImage(
      addExifOrientation(createImageBytes('image/jpeg'), orientation),
    );

    expect([canvas.width, canvas.height]).toEqual(expectedSize);
    expect(canvas.getContext('2d').getImageData(x, y, 1, 1).data[0]).toBeLessThan(20);
  });

  it.each([
    { maxDimension: 40, expectedWidth: 40 },
    { maxDimension: 400, expectedWidth: 80 },
  ])(
    'is $expectedWidth pixels wide for maxDimension $maxDimension',
    async ({ maxDimension, expectedWidth }) => {
      const canvas = await renderImage(createImageBytes('image/png'), maxDimension);

      expect(canvas.width).toBe(expectedWidth);
    },
  );

  it.each(['image/jpeg', 'image/png'] as const)('rejects a truncated %s', async (mimeType) => {
    await expect(renderImage(createImageBytes(mimeType).subarray(0, -20))).rejects.toThrow(
      'truncated',
    );
  });
});
