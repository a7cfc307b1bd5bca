import union from 'lodash/union';

import { getLocalCalendarDate } from '@/core/calendarDate';
import { LANGUAGES, type TaxCountry } from '@/core/records/fields';
import { applyTimeout } from '@/core/timeout';
import type { DocumentPage } from '@/features/extraction/domain/documentPage';
import {
  type ExtractionResult,
  extractReceiptFields,
} from '@/features/extraction/domain/extractReceiptFields';
import type { LocalOriginal } from '@/features/receipts/data/files/findLocalOriginal';
import { readEInvoice } from '@/features/receipts/data/files/readEInvoice';
import { renderPage } from '@/features/receipts/data/rendering/renderPage';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import type { Services } from '@/infrastructure/services/services';

import { listRecognizedPageIndexes } from '../domain/listRecognizedPageIndexes';

const RECOGNITION_MAX_DIMENSION = 2200;
const PAGE_TIMEOUT_MS = 120_000;

type ReadServices = Pick<Services, 'clock' | 'documentRenderer' | 'fileSystem' | 'textRecognizer'>;

export interface ReadProgress {
  readPageCount: number;
  /** The number of pages that will be read, which is at most 10. */
  pageCount: number;
}

interface ReadRequest extends LocalOriginal {
  taxCountry: TaxCountry;
  onProgress?: (progress: ReadProgress) => void;
}

async function recognizePage(
  { documentRenderer, fileSystem, textRecognizer }: ReadServices,
  request: ReadRequest,
  pageIndex: number,
): Promise<DocumentPage & { pageCount: number }> {
  const languages = union([COUNTRY_PROFILES[request.taxCountry].language], LANGUAGES);
  const options = { pageIndex, maxDimension: RECOGNITION_MAX_DIMENSION };
  const { uri, pageCount } = await renderPage(documentRenderer, request, options);
  try {
    const page = await applyTimeout(textRecognizer.recognizeText(uri, languages), PAGE_TIMEOUT_MS);
    return { ...page, pageIndex, pageCount };
  } finally {
    await fileSystem.removeFile(uri);
  }
}

async function recognizePages(
  services: ReadServices,
  request: ReadRequest,
): Promise<DocumentPage[]> {
  if (request.fileType === 'xml') return [];

  // The page count is known only after the first render.
  const firstPage = await recognizePage(services, request, 0);
  const pageIndexes = listRecognizedPageIndexes(firstPage.pageCount);
  const pages: DocumentPage[] = [];
  for (const pageIndex of pageIndexes) {
    pages.push(pageIndex === 0 ? firstPage : await recognizePage(services, request, pageIndex));
    request.onProgress?.({ readPageCount: pages.length, pageCount: pageIndexes.length });
  }
  return pages;
}

/** Reads the values of one file. Rejects if it has neither readable pages nor an e-invoice. */
export async function readStoredFile(
  services: ReadServices,
  request: ReadRequest,
): Promise<ExtractionResult> {
  const eInvoice = await readEInvoice(services.fileSystem, request);
  const pages = await recognizePages(services, request).catch((error: unknown) => {
    // An e-invoice has exact values without its pages.
    if (eInvoice) return [];
    throw error;
  });
  const today = getLocalCalendarDate(services.clock.getTimestamp());
  return extractReceiptFields({ taxCountry: request.taxCountry, today, pages, eInvoice });
}
