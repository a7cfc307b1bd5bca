import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useApplicableDetails } from './useApplicableDetails';
import { useShareLabel } from './useShareLabel';
import { useAmountCodec } from '../form/useAmountCodec';
import { useFieldValue } from '../form/useFieldValue';

/** Lists the details that change how the receipt counts, so that collapsing them hides none. */
export function useDetailSummary(): string {
  const { translate, formatDate, formatMoney } = useLocalizer();
  const { hasPaymentDate, hasVatDeduction } = useApplicableDetails();
  const { parseAmount } = useAmountCodec();
  const currency = useFieldValue('currency');
  const paymentDate = useFieldValue('paymentDate');
  const shareLabel = useShareLabel();
  const isVatDeductible = useFieldValue('isVatDeductible');
  const hasVatLines = useFieldValue('vatLines').length > 0;
  const isExpense = useFieldValue('direction') === 'expense';
  const withholdingAmount = parseAmount(useFieldValue('withholdingAmount'));

  const labels: string[] = [];
  if (hasPaymentDate && paymentDate !== null) {
    labels.push(translate('editor.detailSummary.paid', { date: formatDate(paymentDate) }));
  }
  if (shareLabel !== null) labels.push(shareLabel);
  if (hasVatDeduction && hasVatLines && !isVatDeductible) {
    labels.push(translate('tax.nonDeductibleVat'));
  }
  if (isExpense && withholdingAmount !== null) {
    const amount = formatMoney(withholdingAmount, currency);
    labels.push(translate('editor.detailSummary.withheld', { amount }));
  }
  return joinLabels(...labels);
}
