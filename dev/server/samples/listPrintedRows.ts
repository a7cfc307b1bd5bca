import { lightFormat } from 'date-fns/lightFormat';
import sumBy from 'lodash/sumBy';

import { convertToLocalDate } from '@/core/calendarDate';
import { calculateIncludedVat, convertToMajorUnits, type MinorUnits } from '@/core/money';
import type { ExtractedFieldName } from '@/core/records/receiptText';

import { BUSINESS_TYPES } from './businessTypes';
import { COUNTRY_SAMPLES } from './countrySamples';
import type { SampleDocument } from './createSampleDocument';

export interface TextRow {
  label: string;
  /** Right-aligned. */
  value?: string;
  style?: 'heading' | 'small';
  /** The field that the row's value shows, or its label if it has no value. */
  fieldName?: ExtractedFieldName;
}

export type PrintedRow = TextRow | 'rule';

function formatAmount(amount: MinorUnits, { currency, printCountry }: SampleDocument): string {
  const majorUnits = convertToMajorUnits(amount, currency);
  return ['DE', 'ES'].includes(printCountry) ? majorUnits.replace('.', ',') : majorUnits;
}

function listHeaderRows(sample: SampleDocument, isInvoice: boolean): PrintedRow[] {
  const { address, labels, datePattern } = COUNTRY_SAMPLES[sample.printCountry];
  const date = lightFormat(convertToLocalDate(sample.date), datePattern);
  const merchantRows: PrintedRow[] = [
    { label: sample.merchant, style: 'heading', fieldName: 'merchant' },
    { label: address, style: 'small' },
    'rule',
  ];
  if (!isInvoice) {
    return [
      ...merchantRows,
      { label: `${labels.receipt} ${sample.documentNumber}`, value: date, fieldName: 'date' },
    ];
  }
  return [
    ...merchantRows,
    { label: labels.invoice, style: 'heading' },
    { label: labels.invoiceNumber, value: sample.documentNumber, fieldName: 'documentNumber' },
    { label: labels.date, value: date, fieldName: 'date' },
  ];
}

function listAmountRows(sample: SampleDocument, hasNetPrices: boolean): PrintedRow[] {
  const { labels } = COUNTRY_SAMPLES[sample.printCountry];
  const itemRows = sample.items.map(({ name, grossAmount, vatRate }) => {
    const excludedVat = hasNetPrices ? calculateIncludedVat(grossAmount, vatRate) : 0;
    return { label: name, value: formatAmount(grossAmount - excludedVat, sample) };
  });
  const vatRows = sample.vatLines.map<TextRow>(({ vatRate, vatAmount }) => ({
    label: `${labels.tax} ${vatRate}%`,
    value: formatAmount(vatAmount, sample),
    fieldName: 'vatLines',
  }));
  const totalRow: TextRow = {
    label: `${labels.total} ${sample.currency}`,
    value: formatAmount(sample.grossAmount, sample),
    style: 'heading',
    fieldName: 'grossAmount',
  };
  if (!hasNetPrices) return [...itemRows, 'rule', totalRow, ...vatRows];

  const netAmount = sample.grossAmount - sumBy(sample.vatLines, 'vatAmount');
  const netRow = { label: labels.net, value: formatAmount(netAmount, sample) };
  return [...itemRows, 'rule', netRow, ...vatRows, totalRow];
}

export function listPrintedRows(sample: SampleDocument): PrintedRow[] {
  const { labels, taxIdLine } = COUNTRY_SAMPLES[sample.printCountry];
  const isInvoice = BUSINESS_TYPES[sample.businessType].layout === 'invoice';
  // Without a tax ID, the app suggests the private area.
  const taxIdRows: TextRow[] =
    sample.businessType === 'groceries' ? [] : [{ label: taxIdLine, style: 'small' }];
  return [
    ...listHeaderRows(sample, isInvoice),
    'rule',
    ...listAmountRows(sample, isInvoice || sample.printCountry === 'US'),
    'rule',
    ...taxIdRows,
    { label: labels.thanks, style: 'small' },
  ];
}
