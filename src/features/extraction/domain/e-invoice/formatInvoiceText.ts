import compact from 'lodash/compact';

import type { EInvoice, InvoiceParty } from './eInvoice';

function listPartyLines({ name, addressLines, vatId }: InvoiceParty): (string | null)[] {
  return [name, ...addressLines, vatId];
}

/** Returns the words by which a search finds an invoice that has no pages. */
export function formatInvoiceText(eInvoice: EInvoice): string {
  return compact([
    ...listPartyLines(eInvoice.seller),
    ...listPartyLines(eInvoice.buyer),
    eInvoice.documentNumber,
    ...eInvoice.lineItems.map(({ name }) => name),
    eInvoice.paymentTerms,
  ]).join('\n');
}
