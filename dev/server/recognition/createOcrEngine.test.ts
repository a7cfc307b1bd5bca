import type { RecognizedPage } from '@/core/recognizedPage';

import { createOcrEngine } from './createOcrEngine';
import { createSampleDocument } from '../samples/createSampleDocument';
import { createSampleFile } from '../samples/createSampleFile';

describe('recognizeImage', () => {
  const ocrEngine = createOcrEngine();
  let page: RecognizedPage;

  beforeAll(async () => {
    const { bytes } = await createSampleFile(
      createSampleDocument({ businessType: 'stationery', taxCountry: 'DE', date: '2026-12-16' }),
    );
    page = await ocrEngine.recognizeImage(bytes, ['de']);
  });
  afterAll(() => ocrEngine.terminateWorkers());

  it('returns a label and its amount as separate lines', () => {
    expect(page.lines.map((line) => line.text)).toEqual(
      expect.arrayContaining(['Summe EUR', '55,90']),
    );
  });

  it('returns boxes in the pixels of the source image', () => {
    const rightEdge = Math.max(
      ...page.lines.filter(({ text }) => text === '55,90').map(({ box }) => box.x + box.width),
    );

    expect(rightEdge).toBeCloseTo(660, -1);
  });

  it('returns the payload of a QR code', () => {
    expect(page.barcodes).toEqual([
      expect.stringContaining('Beleg^23.80_32.10_0.00_0.00_0.00^55.90'),
    ]);
  });
});
