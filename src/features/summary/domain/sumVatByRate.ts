import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import type { VatType } from '@/core/figureQuery';
import type { DecimalString, MinorUnits } from '@/core/money';

import type { ReceiptBreakdown } from './calculateBreakdown';
import { getOrCreate } from './getOrCreate';

interface VatAmounts {
  netAmount: MinorUnits;
  vatAmount: MinorUnits;
  grossAmount: MinorUnits;
}

export interface VatRateTotal extends VatAmounts {
  vatRate: DecimalString | null;
}

export interface VatTotal extends VatAmounts {
  /** The highest rate first, and tax without a rate last. */
  rates: VatRateTotal[];
}

/** Makes `19` and `19.00` the same rate. */
export function getVatRateKey(vatRate: DecimalString | null): number | null {
  return vatRate === null ? null : Number(vatRate);
}

function createRateTotal(rateKey: number | null): VatRateTotal {
  return { vatRate: rateKey?.toString() ?? null, netAmount: 0, vatAmount: 0, grossAmount: 0 };
}

export function sumVatByRate(breakdowns: readonly ReceiptBreakdown[], vatType: VatType): VatTotal {
  const totalsByRate = new Map<number | null, VatRateTotal>();
  for (const line of breakdowns.flatMap((breakdown) => breakdown.vatLines[vatType])) {
    const total = getOrCreate(totalsByRate, getVatRateKey(line.vatRate), createRateTotal);
    total.netAmount += line.grossAmount - line.vatAmount;
    total.vatAmount += line.vatAmount;
    total.grossAmount += line.grossAmount;
  }

  const rates = orderBy([...totalsByRate.values()], ({ vatRate }) => Number(vatRate ?? -1), 'desc');
  return {
    netAmount: sumBy(rates, 'netAmount'),
    vatAmount: sumBy(rates, 'vatAmount'),
    grossAmount: sumBy(rates, 'grossAmount'),
    rates,
  };
}
