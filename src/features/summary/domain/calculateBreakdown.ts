import type { CalendarDate } from '@/core/calendarDate';
import type { VatType } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';
import type { Receipt, VatLine } from '@/core/records/receipt';
import { sumVatAmounts } from '@/features/receipts/domain/vatLines';
import { type Category, findCategory } from '@/features/tax/domain/categories';

import { getBusinessPercent, type Shares, splitAmounts } from './businessShare';
import { type FigureRules, hasInputVat } from './figureRules';
import { getReceiptAmounts, ZERO_AMOUNTS } from './receiptAmounts';

type VatLinesByType = Record<VatType, readonly VatLine[]>;

/**
 * What one receipt adds to each figure of a scope, in the base currency. Every total is the sum of
 * one field. An amount is null where the receipt is no part of that figure.
 */
export interface ReceiptBreakdown {
  receipt: Receipt;
  category: Category | null;
  /** Null if only the receipt's VAT falls in the period. */
  resultDate: CalendarDate | null;
  /** The income or expense, including VAT and withholding. */
  amount: MinorUnits | null;
  /** The part of `amount` that is business. */
  businessAmount: MinorUnits | null;
  /** `businessAmount` less collected VAT or input VAT. Null for a VAT settlement. */
  amountWithoutVat: MinorUnits | null;
  withholdingAmount: MinorUnits | null;
  outsideResultAmount: MinorUnits | null;
  vatLines: VatLinesByType;
  hasVatInOtherPeriod: boolean;
}

/** Which of a receipt's two dates fall in the period. */
interface PeriodMatch {
  /** Null if it is outside the period. */
  resultDate: CalendarDate | null;
  isVatInPeriod: boolean;
}

const NO_LINES: readonly VatLine[] = [];
const NO_VAT: VatLinesByType = { collected: NO_LINES, input: NO_LINES, other: NO_LINES };

function classifyVatLines(receipt: Receipt, shares: Shares, rules: FigureRules): VatLinesByType {
  if (receipt.direction === 'income') {
    if (receipt.area === 'private') return NO_VAT;
    return { collected: shares.total.vatLines, input: NO_LINES, other: NO_LINES };
  }
  if (hasInputVat(receipt, rules)) {
    return {
      collected: NO_LINES,
      input: shares.business.vatLines,
      other: shares.remainder.vatLines,
    };
  }
  return { collected: NO_LINES, input: NO_LINES, other: shares.total.vatLines };
}

function hasVat({ collected, input, other }: VatLinesByType): boolean {
  return sumVatAmounts(collected) + sumVatAmounts(input) + sumVatAmounts(other) !== 0;
}

export function calculateBreakdown(
  receipt: Receipt,
  { resultDate, isVatInPeriod }: PeriodMatch,
  rules: FigureRules,
): ReceiptBreakdown {
  const amounts = getReceiptAmounts(receipt, rules.baseCurrency);
  const shares = splitAmounts(amounts, getBusinessPercent(receipt), rules.area);
  const { grossAmount, withholdingAmount } = shares.total;
  const amount = grossAmount + withholdingAmount;
  const businessAmount = shares.business.grossAmount + shares.business.withholdingAmount;

  const category = findCategory(receipt.category);
  const treatment = category?.treatment ?? 'counted';
  const vatLines = treatment === 'counted' ? classifyVatLines(receipt, shares, rules) : NO_VAT;
  const businessVatLines = receipt.direction === 'income' ? vatLines.collected : vatLines.input;

  const isPaidInPeriod = resultDate !== null;
  const isInResult = isPaidInPeriod && treatment !== 'outsideResult';
  const isInProfit = isPaidInPeriod && treatment === 'counted' && shares.business !== ZERO_AMOUNTS;

  return {
    receipt,
    category,
    resultDate,
    amount: isInResult ? amount : null,
    businessAmount: isInResult ? businessAmount : null,
    amountWithoutVat: isInProfit ? businessAmount - sumVatAmounts(businessVatLines) : null,
    withholdingAmount: isInResult && withholdingAmount !== 0 ? withholdingAmount : null,
    outsideResultAmount: isPaidInPeriod && !isInResult ? amount : null,
    vatLines: isVatInPeriod ? vatLines : NO_VAT,
    hasVatInOtherPeriod: isPaidInPeriod !== isVatInPeriod && hasVat(vatLines),
  };
}
