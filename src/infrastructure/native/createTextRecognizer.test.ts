import type { RecognizedLine, RecognizedPage } from '@/core/recognizedPage';

import { createTextRecognizer } from './createTextRecognizer';

type NativeModule = jest.Mocked<Parameters<typeof createTextRecognizer>[0]>;

const JPEG_URI = 'file:///page.jpg';

function createLine(text: string, confidence: number): RecognizedLine {
  return { text, confidence, box: { x: 0, y: 0, width: 100, height: 20 } };
}

function createNativeModule(
  lines: RecognizedLine[],
  cyrillicLines: RecognizedLine[] = [],
): NativeModule {
  return {
    recognizeText: jest
      .fn()
      .mockResolvedValue({ width: 600, height: 800, lines, barcodes: ['n=1'] }),
    recognizeCyrillicLines: jest.fn().mockResolvedValue(cyrillicLines),
  };
}

function getTexts(page: RecognizedPage): string[] {
  return page.lines.map((line) => line.text);
}

describe('on iOS', () => {
  it('passes the languages as tags in order of priority', async () => {
    const nativeModule = createNativeModule([]);

    await createTextRecognizer(nativeModule, 'ios').recognizeText(JPEG_URI, ['ru', 'en']);

    expect(nativeModule.recognizeText).toHaveBeenCalledWith(JPEG_URI, ['ru-RU', 'en-US']);
  });

  it('never calls the Cyrillic engine', async () => {
    const nativeModule = createNativeModule([createLine('ИТОГО', 0.3)]);

    await createTextRecognizer(nativeModule, 'ios').recognizeText(JPEG_URI, ['ru']);

    expect(nativeModule.recognizeCyrillicLines).not.toHaveBeenCalled();
  });
});

describe('on Android with Russian as the first language', () => {
  const recognizePage = (nativeModule: NativeModule): Promise<RecognizedPage> =>
    createTextRecognizer(nativeModule, 'android').recognizeText(JPEG_URI, ['ru', 'en']);

  it('prefers Cyrillic lines to more confident Latin ones', async () => {
    const nativeModule = createNativeModule([createLine('NTOrO', 0.9)], [createLine('ИТОГО', 0.6)]);

    expect(getTexts(await recognizePage(nativeModule))).toEqual(['ИТОГО']);
  });

  it('keeps the QR payloads beside the Cyrillic lines', async () => {
    const page = await recognizePage(createNativeModule([], [createLine('ИТОГО', 0.9)]));

    expect(page.barcodes).toEqual(['n=1']);
  });

  it('keeps the Latin lines of a foreign receipt', async () => {
    const nativeModule = createNativeModule(
      [createLine('Bäckerei', 0.8)],
      [createLine('Вackerei', 0.9)],
    );

    expect(getTexts(await recognizePage(nativeModule))).toEqual(['Bäckerei']);
  });
});

describe('on Android with another first language', () => {
  const recognizePage = (nativeModule: NativeModule): Promise<RecognizedPage> =>
    createTextRecognizer(nativeModule, 'android').recognizeText(JPEG_URI, ['de', 'ru']);

  it('skips the Cyrillic engine after a confident result', async () => {
    const nativeModule = createNativeModule([createLine('Summe 23,80', 0.9), createLine('*', 0.1)]);

    await recognizePage(nativeModule);

    expect(nativeModule.recognizeCyrillicLines).not.toHaveBeenCalled();
  });

  it.each([
    ['a low-confidence', [createLine('NTOrO', 0.5)]],
    ['an empty', []],
  ])('replaces %s result with more confident Cyrillic lines', async (_, lines) => {
    const nativeModule = createNativeModule(lines, [createLine('ИТОГО', 0.9)]);

    expect(getTexts(await recognizePage(nativeModule))).toEqual(['ИТОГО']);
  });

  it('keeps a low-confidence result if the Cyrillic lines are less confident', async () => {
    const nativeModule = createNativeModule([createLine('Summe', 0.5)], [createLine('Зитте', 0.3)]);

    expect(getTexts(await recognizePage(nativeModule))).toEqual(['Summe']);
  });
});
