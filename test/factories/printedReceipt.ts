import type { RecognizedLine } from '@/core/recognizedPage';
import type { TaxCountry } from '@/core/records/fields';
import type { ExtractedFieldName } from '@/core/records/receiptText';
import type { DocumentPage } from '@/features/extraction/domain/documentPage';
import {
  type ExtractionInput,
  type ExtractionResult,
  extractReceiptFields,
} from '@/features/extraction/domain/extractReceiptFields';
import { listLowConfidenceFields } from '@/features/extraction/domain/listLowConfidenceFields';

const PAGE_SIZE = 1000;
const COLUMN_WIDTH = 200;
const ROW_HEIGHT = 30;

/** In `printedText`, ` / ` separates rows, and ` | ` separates the line boxes within a row. */
export function createPrintedLines(printedText: string): RecognizedLine[] {
  return printedText.split(/\s\/\s+/).flatMap((rowText, rowIndex) =>
    rowText.split(' | ').map((text, columnIndex) => ({
      text,
      confidence: 0.9,
      box: { x: columnIndex * COLUMN_WIDTH, y: rowIndex * ROW_HEIGHT, width: 100, height: 20 },
    })),
  );
}

export function createPrintedPage(
  printedText: string,
  overrides: Partial<DocumentPage> = {},
): DocumentPage {
  const lines = createPrintedLines(printedText);
  return { pageIndex: 0, width: PAGE_SIZE, height: PAGE_SIZE, lines, barcodes: [], ...overrides };
}

/** Extracts for a user in Germany on 2026-12-31. */
export function extractDocument(overrides: Partial<ExtractionInput>): ExtractionResult {
  return extractReceiptFields({
    taxCountry: 'DE',
    today: '2026-12-31',
    pages: [],
    eInvoice: null,
    ...overrides,
  });
}

export function extractText(printedText: string, taxCountry: TaxCountry = 'DE'): ExtractionResult {
  return extractDocument({ taxCountry, pages: [createPrintedPage(printedText)] });
}

export function listHighlightedFields(
  printedText: string,
  taxCountry: TaxCountry = 'DE',
): ExtractedFieldName[] {
  return listLowConfidenceFields(extractText(printedText, taxCountry).extractedFields);
}
