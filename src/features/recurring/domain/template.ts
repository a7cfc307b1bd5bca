import Big from 'big.js';
import sumBy from 'lodash/sumBy';

import { type MinorUnits, roundToMinorUnits } from '@/core/money';
import type { Receipt, VatLine } from '@/core/records/receipt';
import { type RecurringEntry, recurringEntrySchema } from '@/core/records/recurringEntry';
import { getVatLinesTotal, recalculateVatLine } from '@/features/receipts/domain/vatLines';

type Template = RecurringEntry['template'];
type AmountScaler = (amount: MinorUnits) => MinorUnits;

export function createTemplate(receipt: Receipt): Template {
  return recurringEntrySchema.shape.template.parse(receipt);
}

function createScaler(previousTotal: MinorUnits, total: MinorUnits): AmountScaler {
  return (amount) =>
    previousTotal === 0 ? 0 : roundToMinorUnits(new Big(amount).times(total).div(previousTotal));
}

/** Scales the running sums, so that the rounded lines still add up to the total. */
function scaleVatLines(vatLines: readonly VatLine[], scaleAmount: AmountScaler): VatLine[] {
  function getScaledSum(lineCount: number): MinorUnits {
    return scaleAmount(sumBy(vatLines.slice(0, lineCount), 'grossAmount'));
  }

  return vatLines.map((line, index) =>
    recalculateVatLine({
      vatRate: line.vatRate,
      grossAmount: getScaledSum(index + 1) - getScaledSum(index),
      vatAmount: scaleAmount(line.vatAmount),
    }),
  );
}

/** The withholding and each VAT line keep their proportion of the total. */
export function changeTemplateAmount(template: Template, grossAmount: MinorUnits): Template {
  const scaleWithholding = createScaler(template.grossAmount ?? 0, grossAmount);
  const withholdingAmount =
    template.withholdingAmount && scaleWithholding(template.withholdingAmount);
  const amounts = { grossAmount, withholdingAmount };
  const scaleLineAmount = createScaler(getVatLinesTotal(template), getVatLinesTotal(amounts));
  return { ...template, ...amounts, vatLines: scaleVatLines(template.vatLines, scaleLineAmount) };
}
