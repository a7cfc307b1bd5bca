import type { CalendarDate } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

export interface InvoiceParty {
  name: string | null;
  addressLines: string[];
  vatId: string | null;
}

export interface InvoiceLineItem {
  name: string | null;
  quantity: DecimalString | null;
  vatRate: DecimalString | null;
  netAmount: MinorUnits | null;
}

/** A structured invoice, whatever its XML syntax. The amounts of a credit note are negative. */
export interface EInvoice {
  /** The buyer issues a `self-billed` invoice, so it is income for the seller who receives it. */
  kind: 'invoice' | 'credit-note' | 'self-billed';
  documentNumber: string | null;
  issueDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  currency: CurrencyCode;
  seller: InvoiceParty;
  buyer: InvoiceParty;
  lineItems: InvoiceLineItem[];
  vatLines: VatLine[];
  netAmount: MinorUnits | null;
  grossAmount: MinorUnits;
  /** `grossAmount` minus prepayments. */
  dueAmount: MinorUnits | null;
  paymentTerms: string | null;
  iban: string | null;
}
