// Reads image, PDF and XML files as the app does, but with the development recognizer.
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';
import { TAX_COUNTRIES, type TaxCountry } from '@/core/records/fields';
import { readStoredFile } from '@/features/capture/data/readStoredFile';
import { detectFileType } from '@/features/receipts/domain/detectFileType';

import { formatResultLine } from './extraction/formatResultLine';
import { createDocumentRenderer } from '../dev/server/documents/createDocumentRenderer';
import { createOcrEngine } from '../dev/server/recognition/createOcrEngine';
import { createTextRecognizer } from '../dev/server/recognition/createTextRecognizer';
import {
  isModelInstalled,
  MISSING_RUSSIAN_MODEL_NOTICE,
} from '../dev/server/recognition/startTesseractWorker';
import { createDiskFileSystem } from '../dev/server/storage/createDiskFileSystem';

type ReadingServices = Parameters<typeof readStoredFile>[0];

const USAGE = `Usage: npm run extract:file -- --country ${TAX_COUNTRIES.join('|')} FILE...`;

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function extractFile(
  services: ReadingServices,
  filePath: string,
  taxCountry: TaxCountry,
): Promise<string> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new RangeError(`size is ${size} bytes; the maximum is ${MAX_FILE_SIZE_BYTES}`);
  }

  const bytes = await readFile(filePath);
  const fileType = detectFileType(bytes);
  if (fileType === null) throw new TypeError('content is not PDF, JPEG, PNG, HEIC or an e-invoice');

  const uri = `${services.fileSystem.cacheDirectoryUri}original`;
  await services.fileSystem.writeBytes(uri, bytes);
  const result = await readStoredFile(services, { uri, fileType, taxCountry });
  return formatResultLine(result, result.extractedFields);
}

async function extractFiles(filePaths: readonly string[], taxCountry: TaxCountry): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'bonfolio-extract-'));
  const fileSystem = createDiskFileSystem(temporaryDirectory);
  const ocrEngine = createOcrEngine();
  const services: ReadingServices = {
    fileSystem,
    documentRenderer: createDocumentRenderer(fileSystem),
    textRecognizer: createTextRecognizer(fileSystem, ocrEngine),
    clock: { getTimestamp: () => Date.now(), getMonotonicTime: () => performance.now() },
  };
  try {
    for (const filePath of filePaths) {
      // npm runs scripts in the project root, and INIT_CWD is the directory of the caller.
      await extractFile(
        services,
        path.resolve(process.env.INIT_CWD ?? '', filePath),
        taxCountry,
      ).then(console.log, (error: unknown) => reportFailure(`${filePath}: ${String(error)}`));
    }
  } finally {
    await ocrEngine.terminateWorkers();
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { country: { type: 'string' } },
    allowPositionals: true,
  });
  const taxCountry = TAX_COUNTRIES.find((country) => country === values.country?.toUpperCase());
  if (!taxCountry || positionals.length === 0) return reportFailure(USAGE);

  if (taxCountry === 'RU' && !isModelInstalled('ru')) console.error(MISSING_RUSSIAN_MODEL_NOTICE);
  await extractFiles(positionals, taxCountry);
}

runCommand().catch((error: unknown) => reportFailure(`${String(error)}\n${USAGE}`));
