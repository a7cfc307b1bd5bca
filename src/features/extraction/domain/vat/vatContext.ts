import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

import type { PrintedRate } from './findPrintedRates';
import type { PrintedVatLine } from './findVatBreakdowns';
import type { LabeledAmount } from '../amounts/labelAmounts';
import type { FieldReading } from '../fieldReading';
import type { PrintedDocument } from '../parseDocument';
import type { ExpectedTotals } from '../total/calculateExpectedTotals';

export interface VatInput extends PrintedDocument {
  /** The total plus any withholding, without the sign. */
  grossAmount: MinorUnits;
  countryRates: readonly DecimalString[];
  vatBreakdowns: readonly PrintedVatLine[][];
  expectedTotals: ExpectedTotals;
}

export interface VatContext extends VatInput {
  /** The amounts with a VAT label that are small enough to be VAT. */
  vatAmounts: readonly LabeledAmount[];
  /** The distinct percentages with a VAT label. */
  vatRates: readonly PrintedRate[];
}

export type VatReading = FieldReading<VatLine[]> | null;
