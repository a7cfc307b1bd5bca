import compact from 'lodash/compact';

import { joinLabels } from '@/core/joinLabels';
import type { MinorUnits } from '@/core/money';
import type { EInvoice } from '@/features/extraction/domain/e-invoice/eInvoice';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

/** A collective invoice can have thousands of items. */
const MAX_ITEM_COUNT = 200;

interface InvoiceRow {
  title: string;
  subtitle?: string;
  value?: string;
}

export interface InvoiceSection {
  title: string;
  rows: InvoiceRow[];
}

function listPartyRows({ name, addressLines, vatId }: EInvoice['seller']): InvoiceRow[] {
  const [title, ...otherLines] = compact([name, ...addressLines, vatId]);
  return title === undefined ? [] : [{ title, subtitle: otherLines.join('\n') }];
}

function formatVatLabel(vatRate: string | null, { translate, formatPercent }: Localizer): string {
  const taxName = translate('tax.taxNames.vat.name');
  return vatRate === null ? taxName : `${taxName} ${formatPercent(vatRate)}`;
}

function listItemRows({ lineItems, currency }: EInvoice, localizer: Localizer): InvoiceRow[] {
  const { translate, formatMoney, formatNumber } = localizer;
  const rows = lineItems.slice(0, MAX_ITEM_COUNT).map(({ name, quantity, vatRate, netAmount }) => ({
    title: name ?? '–',
    subtitle: joinLabels(
      quantity && translate('editor.invoice.quantity', { quantity: formatNumber(quantity) }),
      vatRate && formatVatLabel(vatRate, localizer),
    ),
    value: netAmount === null ? undefined : formatMoney(netAmount, currency),
  }));
  const count = lineItems.length - rows.length;
  return count === 0
    ? rows
    : [...rows, { title: translate('editor.invoice.moreItems', { count }) }];
}

function listTotalRows(invoice: EInvoice, localizer: Localizer): InvoiceRow[] {
  const { translate, formatMoney } = localizer;
  const { netAmount, vatLines, grossAmount, dueAmount, currency } = invoice;

  function createRow(title: string, amount: MinorUnits | null): InvoiceRow | null {
    return amount === null ? null : { title, value: formatMoney(amount, currency) };
  }

  return compact([
    createRow(translate('editor.invoice.netAmount'), netAmount),
    ...vatLines.map((line) => createRow(formatVatLabel(line.vatRate, localizer), line.vatAmount)),
    createRow(translate('editor.fields.grossAmount'), grossAmount),
    dueAmount !== grossAmount && createRow(translate('editor.invoice.dueAmount'), dueAmount),
  ]);
}

function listPaymentRows(
  { dueDate, iban, paymentTerms }: EInvoice,
  { translate, formatDate }: Localizer,
): InvoiceRow[] {
  return compact([
    dueDate && { title: translate('editor.invoice.dueDate'), value: formatDate(dueDate) },
    iban && { title: translate('editor.invoice.iban'), subtitle: iban },
    paymentTerms && { title: translate('editor.invoice.paymentTerms'), subtitle: paymentTerms },
  ]);
}

/** Returns the non-empty sections of a readable invoice. */
export function listInvoiceSections(invoice: EInvoice, localizer: Localizer): InvoiceSection[] {
  const { translate } = localizer;
  return [
    { title: translate('editor.invoice.seller'), rows: listPartyRows(invoice.seller) },
    { title: translate('editor.invoice.buyer'), rows: listPartyRows(invoice.buyer) },
    { title: translate('editor.invoice.items'), rows: listItemRows(invoice, localizer) },
    { title: translate('editor.invoice.totals'), rows: listTotalRows(invoice, localizer) },
    { title: translate('editor.invoice.payment'), rows: listPaymentRows(invoice, localizer) },
  ].filter((section) => section.rows.length > 0);
}
