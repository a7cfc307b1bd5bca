import type { CalendarDate } from '@/core/calendarDate';
import { calculateIncludedVat } from '@/core/money';
import type { Direction, TaxCountry } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import {
  type ExtractedField,
  MAX_OCR_TEXT_LENGTH,
  type ReceiptText,
} from '@/core/records/receiptText';

import { CONFIDENCE } from './confidence';
import type { DocumentPage } from './documentPage';
import type { EInvoice } from './e-invoice/eInvoice';
import { parseExactAmount, parseExactDate } from './exactValues';
import { suggestArea } from './suggestArea';

export interface ExtractionInput {
  taxCountry: TaxCountry;
  today: CalendarDate;
  pages: readonly DocumentPage[];
  eInvoice: EInvoice | null;
}

export interface ExtractionResult
  extends
    Pick<
      Receipt,
      | 'date'
      | 'merchant'
      | 'grossAmount'
      | 'currency'
      | 'vatLines'
      | 'documentNumber'
      | 'withholdingAmount'
      | 'isVatDeductible'
      | 'suggestedArea'
      | 'ocrConfidence'
    >,
    Pick<ReceiptText, 'ocrText' | 'extractedFields'> {
  statedDirection: Direction | null;
}

export function extractReceiptFields({
  taxCountry,
  pages,
  eInvoice,
}: ExtractionInput): ExtractionResult {
  const text = pages.flatMap(({ lines }) => lines.map((line) => line.text)).join('\n');
  const currency =
    eInvoice?.currency ??
    /\b(USD|EUR|CHF|GBP)\b/.exec(text)?.[0] ??
    { DE: 'EUR', ES: 'EUR', US: 'USD', RU: 'RUB' }[taxCountry];
  const date =
    eInvoice?.issueDate ??
    parseExactDate(text, /(?<day>\d\d)\.(?<month>\d\d)\.(?<year>\d{4}|\d\d)/);
  const totalText = /\b(?:summe|total)\D{1,8}?(-?\d+[.,]\d\d)/i.exec(text)?.[1];
  const grossAmount =
    eInvoice?.grossAmount ?? parseExactAmount(totalText?.replace(',', '.'), currency);
  const vatRate = /(\d{1,2}) ?%/.exec(text)?.[1];
  const vatLines =
    eInvoice?.vatLines ??
    (vatRate && grossAmount
      ? [{ vatRate, grossAmount, vatAmount: calculateIncludedVat(grossAmount, vatRate) }]
      : []);
  const merchant = eInvoice?.seller.name ?? /^[^\d\n]{3,60}$/m.exec(text)?.[0] ?? null;
  const documentNumber = eInvoice?.documentNumber ?? null;
  const describeField = (value: unknown): ExtractedField | null =>
    value === null
      ? null
      : {
          origin: eInvoice ? 'e-invoice' : 'text',
          confidence: eInvoice ? CONFIDENCE.exact : CONFIDENCE.likely,
          location: null,
        };
  return {
    date,
    merchant,
    grossAmount,
    currency,
    vatLines,
    documentNumber,
    withholdingAmount: null,
    isVatDeductible: true,
    suggestedArea: eInvoice ? 'business' : suggestArea(text).area,
    statedDirection: eInvoice?.kind === 'self-billed' ? 'income' : null,
    ocrText: text.slice(0, MAX_OCR_TEXT_LENGTH),
    ocrConfidence: pages[0]?.lines[0]?.confidence ?? null,
    extractedFields: {
      date: describeField(date),
      merchant: describeField(merchant),
      grossAmount: describeField(grossAmount),
      currency: null,
      vatLines: describeField(vatLines[0] ?? null),
      documentNumber: describeField(documentNumber),
      withholdingAmount: null,
    },
  };
}
