import type { DocumentPage } from './documentPage';
import type { EInvoice } from './e-invoice/eInvoice';
import type { StatedValues } from './fieldReading';
import { readFiscalCode } from './qr/readFiscalCode';
import { readPaymentCode } from './qr/readPaymentCode';

export interface ExactSource {
  kind: 'e-invoice' | 'fiscal-code' | 'payment-code';
  values: StatedValues;
}

function getInvoiceValues(eInvoice: EInvoice): StatedValues {
  const { issueDate, grossAmount, currency, vatLines, documentNumber } = eInvoice;
  const issuer = eInvoice.kind === 'self-billed' ? eInvoice.buyer : eInvoice.seller;
  return {
    date: issueDate,
    merchant: issuer.name,
    grossAmount,
    currency,
    vatLines,
    documentNumber,
  };
}

/** Returns the most authoritative machine-readable part of a document. */
export function findExactSource(
  eInvoice: EInvoice | null,
  pages: readonly DocumentPage[],
): ExactSource | null {
  if (eInvoice) return { kind: 'e-invoice', values: getInvoiceValues(eInvoice) };

  const payloads = pages.flatMap(({ barcodes }) => barcodes);
  const fiscalValues = readFiscalCode(payloads);
  if (fiscalValues) return { kind: 'fiscal-code', values: fiscalValues };

  const paymentValues = readPaymentCode(payloads);
  return paymentValues && { kind: 'payment-code', values: paymentValues };
}
