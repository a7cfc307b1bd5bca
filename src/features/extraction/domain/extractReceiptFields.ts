import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import type { Direction } from '@/core/records/fields';
import {
  MAX_DOCUMENT_NUMBER_LENGTH,
  MAX_MERCHANT_LENGTH,
  MAX_VAT_LINE_COUNT,
  type Receipt,
  type VatLine,
} from '@/core/records/receipt';
import {
  type ExtractedField,
  type ExtractedFieldName,
  MAX_OCR_TEXT_LENGTH,
  type ReceiptText,
} from '@/core/records/receiptText';

import type { DocumentPage } from './documentPage';
import type { EInvoice } from './e-invoice/eInvoice';
import { formatInvoiceText } from './e-invoice/formatInvoiceText';
import { isStorableAmount } from './exactValues';
import { findExactSource } from './findExactSource';
import type { Row } from './layout/row';
import { parseDocument, type RecognizedDocument } from './parseDocument';
import { readFields } from './readFields';
import { suggestArea } from './suggestArea';
import { truncateText } from './truncateText';
import { isVatDeductible } from './vat/isVatDeductible';
import { mergeByRate, sumVatLines } from './vat/vatArithmetic';

export interface ExtractionInput extends RecognizedDocument {
  eInvoice: EInvoice | null;
}

export interface ExtractionResult
  extends
    Pick<Receipt, ExtractedFieldName | 'isVatDeductible' | 'suggestedArea' | 'ocrConfidence'>,
    Pick<ReceiptText, 'ocrText' | 'extractedFields'> {
  /** Null unless the document itself says whether it is income or an expense. */
  statedDirection: Direction | null;
}

function createOcrText(rows: readonly Row[], eInvoice: EInvoice | null): string {
  const printedText = rows
    .map(({ cells }) => cells.map(({ line }) => line.text).join(' '))
    .join('\n');
  return truncateText(
    eInvoice && rows.length === 0 ? formatInvoiceText(eInvoice) : printedText,
    MAX_OCR_TEXT_LENGTH,
  );
}

/** Returns the recognizer's mean confidence per character. */
function calculateOcrConfidence(pages: readonly DocumentPage[]): number | null {
  const lines = pages.flatMap((page) => page.lines);
  const characterCount = sumBy(lines, ({ text }) => text.length);
  if (characterCount === 0) return null;
  return clamp(
    sumBy(lines, ({ text, confidence }) => text.length * confidence) / characterCount,
    0,
    1,
  );
}

/** Keeps the VAT total of an invoice that has more rates than a receipt can store. */
function limitVatLines(vatLines: readonly VatLine[]): VatLine[] {
  const mergedLines = mergeByRate(vatLines);
  const lines =
    mergedLines.length > MAX_VAT_LINE_COUNT ? [sumVatLines(mergedLines, null)] : mergedLines;
  return lines.filter(
    ({ grossAmount, vatAmount }) => isStorableAmount(grossAmount) && isStorableAmount(vatAmount),
  );
}

function omitValue(reading: ExtractedField | null): ExtractedField | null {
  return (
    reading && {
      origin: reading.origin,
      confidence: reading.confidence,
      location: reading.location,
    }
  );
}

/** Reads a receipt's values. An e-invoice outranks a QR code, which outranks the printed text. */
export function extractReceiptFields(input: ExtractionInput): ExtractionResult {
  const { eInvoice, pages } = input;
  const exactSource = findExactSource(eInvoice, pages);
  const printedDocument = parseDocument(input, exactSource?.values.currency);
  const readings = readFields(printedDocument, exactSource);
  const { merchant, documentNumber } = readings;
  const ocrText = createOcrText(printedDocument.rows, eInvoice);
  return {
    date: readings.date?.value ?? null,
    merchant: merchant && truncateText(merchant.value, MAX_MERCHANT_LENGTH),
    grossAmount: readings.grossAmount?.value ?? null,
    currency: printedDocument.currency,
    vatLines: limitVatLines(readings.vatLines?.value ?? []),
    documentNumber:
      documentNumber && truncateText(documentNumber.value, MAX_DOCUMENT_NUMBER_LENGTH),
    withholdingAmount: readings.withholdingAmount?.value ?? null,
    isVatDeductible: isVatDeductible(readings, printedDocument, eInvoice?.seller.vatId ?? ocrText),
    suggestedArea: eInvoice ? 'business' : suggestArea(ocrText).area,
    statedDirection: eInvoice?.kind === 'self-billed' ? 'income' : null,
    ocrText,
    ocrConfidence: calculateOcrConfidence(pages),
    extractedFields: mapValues(readings, omitValue),
  };
}
