import sumBy from 'lodash/sumBy';

import { convertToMajorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import type { ExtractedFields } from '@/core/records/receiptText';
import { listLowConfidenceFields } from '@/features/extraction/domain/listLowConfidenceFields';

type ReceiptValues = Pick<Receipt, 'date' | 'grossAmount' | 'vatLines' | 'currency' | 'merchant'>;

/** Returns one line of JSON, with null for a value that was not found. */
export function formatResultLine(values: ReceiptValues, extractedFields: ExtractedFields): string {
  const { date, grossAmount, vatLines, currency, merchant } = values;
  const vatAmount = sumBy(vatLines, (vatLine) => vatLine.vatAmount);
  return JSON.stringify({
    date,
    grossAmount: grossAmount === null ? null : convertToMajorUnits(grossAmount, currency),
    vatAmount: vatLines.length === 0 ? null : convertToMajorUnits(vatAmount, currency),
    currency,
    merchant,
    lowConfidenceFields: listLowConfidenceFields(extractedFields).map((name) =>
      name === 'vatLines' ? 'vatAmount' : name,
    ),
  });
}
