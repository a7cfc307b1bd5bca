import noop from 'lodash/noop';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';

import type { Language } from '@/core/records/fields';

const MODEL_NAMES: Record<Language, string> = { de: 'deu', en: 'eng', es: 'spa', ru: 'rus' };

export const MISSING_RUSSIAN_MODEL_NOTICE =
  'Cyrillic text is not recognized: set TESSDATA_PREFIX to a directory with rus.traineddata. ' +
  'Latin text and QR codes are recognized.';

/** The Russian model comes from a Tesseract installation; the others are npm packages. */
export function isModelInstalled(language: Language): boolean {
  if (language !== 'ru') return true;
  const directory = process.env.TESSDATA_PREFIX;
  return directory ? existsSync(path.join(directory, 'rus.traineddata')) : false;
}

/** Without `langPath`, the library downloads the model from a CDN. */
function getModelLocation(language: Language): Partial<WorkerOptions> {
  if (language === 'ru') return { langPath: process.env.TESSDATA_PREFIX, gzip: false };
  const packageEntryPath = require.resolve(`@tesseract.js-data/${MODEL_NAMES[language]}`);
  return { langPath: path.join(path.dirname(packageEntryPath), '4.0.0_best_int') };
}

export async function startTesseractWorker(language: Language): Promise<Worker> {
  const worker = await createWorker(MODEL_NAMES[language], OEM.LSTM_ONLY, {
    ...getModelLocation(language),
    cacheMethod: 'none',
    // The failed job's promise rejects. Without a handler, the error also ends the process.
    errorHandler: noop,
  });
  await worker.setParameters({
    // Layout analysis drops right-aligned amounts as noise.
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    // A path in the worker's virtual file system.
    debug_file: '/dev/null',
  });
  return worker;
}
