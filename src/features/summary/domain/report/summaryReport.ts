import type { CurrencyCode } from '@/core/currencies';
import type { FigureQuery } from '@/core/figureQuery';
import type { IconName } from '@/core/iconName';
import type { MinorUnits } from '@/core/money';
import type { Area } from '@/core/records/fields';

export interface SummaryLabel {
  text: string;
  /** The term in the tax country's language. Null where it equals `text`. */
  nativeText: string | null;
}

export interface SummaryLine {
  /** Unique within its section. */
  id: string;
  label: SummaryLabel;
  detail: string | null;
  icon: IconName;
  amount: MinorUnits;
  currency: CurrencyCode;
  /** Null for an amount that is no sum of receipts. */
  query: FigureQuery | null;
}

/** `amount` is income minus expenses. */
export interface FolderLine extends SummaryLine {
  area: Area;
}

export interface CategoryLine extends SummaryLine {
  /** The share of the section, from 0 to 1. */
  fraction: number;
}

export interface VatRow {
  label: string;
  netAmount: MinorUnits;
  vatAmount: MinorUnits;
  grossAmount: MinorUnits;
  query: FigureQuery;
}

interface LineSection<TKind, TLine> {
  kind: TKind;
  id: string;
  title: SummaryLabel;
  /** `incl. VAT`, where the title does not say what the amounts contain. */
  amountNote?: string;
  lines: TLine[];
}

export type AmountSection = LineSection<'amounts', SummaryLine>;
export type FolderSection = LineSection<'folders', FolderLine>;
export type CategorySection = LineSection<'categories', CategoryLine>;

export interface VatRateSection extends LineSection<'vatRates', VatRow> {
  columnTitles: Record<'rate' | 'net' | 'vat' | 'gross', string>;
  totalLine: VatRow;
  currency: CurrencyCode;
}

export type SummarySection = AmountSection | FolderSection | CategorySection | VatRateSection;

export interface SummaryNotice {
  id: 'excluded' | 'vatInOtherPeriod';
  message: string;
  query: FigureQuery;
}

/** The content of the Summary screen and of the exported summary. */
export interface SummaryReport {
  title: SummaryLabel;
  periodName: string;
  result: SummaryLine;
  /** The figures below `result`: usually its income and expenses, and the VAT on purchases. */
  resultDetails: SummaryLine[];
  notices: SummaryNotice[];
  /** In display order. Every section has at least one line. */
  sections: SummarySection[];
}
