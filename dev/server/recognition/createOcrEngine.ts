import type { Canvas } from '@napi-rs/canvas';
import { Mutex } from 'async-mutex';
import mapValues from 'lodash/mapValues';
import type { Page, Worker } from 'tesseract.js';
import type { Position } from 'zxing-wasm';

import type { RecognizedLine, RecognizedPage } from '@/core/recognizedPage';
import type { Language } from '@/core/records/fields';

import { readQrCodes } from './qrCodes';
import { removeShading } from './removeShading';
import { splitAtWideGaps } from './splitAtWideGaps';
import { isModelInstalled, startTesseractWorker } from './startTesseractWorker';
import { decodeImage } from '../documents/decodeImage';
import { drawScaledImage } from '../documents/drawScaledImage';

/** Tesseract misreads small print, so an image is enlarged until its shorter side has this size. */
const MIN_DIMENSION = 1000;
const MAX_SCALE = 2;
/** Below this percentage, the page is read again with a model for the other script. */
const MIN_PAGE_CONFIDENCE = 65;

export interface OcrEngine {
  recognizeImage(bytes: Uint8Array, languages: readonly Language[]): Promise<RecognizedPage>;
  /** The workers keep the process alive until this is called. */
  terminateWorkers(): Promise<void>;
}

function getScript(language: Language): 'cyrillic' | 'latin' {
  return language === 'ru' ? 'cyrillic' : 'latin';
}

/** Tesseract would read the code's pattern as text. */
function eraseQrCode(canvas: Canvas, position: Position, scale: number): void {
  const { topLeft, topRight, bottomRight, bottomLeft } = position;
  const context = canvas.getContext('2d');
  context.beginPath();
  for (const { x, y } of [topLeft, topRight, bottomRight, bottomLeft]) {
    context.lineTo(x * scale, y * scale);
  }
  context.closePath();
  context.fillStyle = 'white';
  context.strokeStyle = 'white';
  context.lineWidth = 4 * scale;
  context.fill();
  context.stroke();
}

function listLines(page: Page, scale: number): RecognizedLine[] {
  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((row) => splitAtWideGaps(row.words))
    .map((line) => ({ ...line, box: mapValues(line.box, (value) => Math.round(value / scale)) }));
}

export function createOcrEngine(): OcrEngine {
  const workers = new Map<Language, Worker>();
  const mutex = new Mutex();

  function readPage(image: Buffer, language: Language): Promise<Page> {
    return mutex.runExclusive(async () => {
      const worker = workers.get(language) ?? (await startTesseractWorker(language));
      workers.set(language, worker);
      return (await worker.recognize(image, {}, { blocks: true })).data;
    });
  }

  async function readBestPage(image: Buffer, languages: readonly Language[]): Promise<Page> {
    const [language = 'en', ...otherLanguages] = languages.filter(isModelInstalled);
    const page = await readPage(image, language);
    const otherScriptLanguage = otherLanguages.find(
      (other) => getScript(other) !== getScript(language),
    );
    if (page.confidence >= MIN_PAGE_CONFIDENCE || !otherScriptLanguage) return page;

    const otherPage = await readPage(image, otherScriptLanguage);
    return otherPage.confidence > page.confidence ? otherPage : page;
  }

  return {
    async recognizeImage(bytes, languages) {
      const image = await decodeImage(bytes);
      const { width, height } = image;
      const scale = Math.min(MAX_SCALE, Math.max(1, MIN_DIMENSION / Math.min(width, height)));
      const canvas = removeShading(drawScaledImage(image, scale));
      const qrCodes = await readQrCodes(bytes);
      for (const { position } of qrCodes) eraseQrCode(canvas, position, scale);

      const page = await readBestPage(await canvas.encode('jpeg'), languages);
      const barcodes = qrCodes.map((qrCode) => qrCode.text);
      return { width, height, lines: listLines(page, scale), barcodes };
    },

    async terminateWorkers() {
      await Promise.all(Array.from(workers.values(), (worker) => worker.terminate()));
      workers.clear();
    },
  };
}
