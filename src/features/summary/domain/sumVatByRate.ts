import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import type { VatType } from '@/core/figureQuery';
import { getOrCreate } from '@/core/getOrCreate';
import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

import type { ReceiptBreakdown } from './calculateBreakdown';

interface VatAmounts {
  netAmount: MinorUnits;
  vatAmount: MinorUnits;
  grossAmount: MinorUnits;
}

interface VatRateTotal extends VatAmounts {
  vatRate: DecimalString | null;
}

export interface VatTotal extends VatAmounts {
  /** The highest rate first, and tax without a rate last. */
  rates: VatRateTotal[];
}

type TotalsByRate = Map<number | null, VatRateTotal>;

/** Makes `19` and `19.00` the same rate. */
export function getVatRateKey(vatRate: DecimalString | null): number | null {
  return vatRate === null ? null : Number(vatRate);
}

function createRateTotal(rateKey: number | null): VatRateTotal {
  return { vatRate: rateKey?.toString() ?? null, netAmount: 0, vatAmount: 0, grossAmount: 0 };
}

function addLines(totalsByRate: TotalsByRate, lines: readonly VatLine[]): void {
  for (const { vatRate, grossAmount, vatAmount } of lines) {
    const total = getOrCreate(totalsByRate, getVatRateKey(vatRate), createRateTotal);
    total.netAmount += grossAmount - vatAmount;
    total.vatAmount += vatAmount;
    total.grossAmount += grossAmount;
  }
}

function createVatTotal(totalsByRate: TotalsByRate): VatTotal {
  const rates = orderBy([...totalsByRate.values()], ({ vatRate }) => Number(vatRate ?? -1), 'desc');
  return {
    netAmount: sumBy(rates, 'netAmount'),
    vatAmount: sumBy(rates, 'vatAmount'),
    grossAmount: sumBy(rates, 'grossAmount'),
    rates,
  };
}

export function sumVatByRate(breakdowns: readonly ReceiptBreakdown[]): Record<VatType, VatTotal> {
  const totals: Record<VatType, TotalsByRate> = {
    collected: new Map(),
    input: new Map(),
    other: new Map(),
  };
  for (const { vatLines } of breakdowns) {
    // Two of the three lists are usually empty, and iterating over one is not free.
    if (vatLines.collected.length > 0) addLines(totals.collected, vatLines.collected);
    if (vatLines.input.length > 0) addLines(totals.input, vatLines.input);
    if (vatLines.other.length > 0) addLines(totals.other, vatLines.other);
  }
  return mapValues(totals, createVatTotal);
}
