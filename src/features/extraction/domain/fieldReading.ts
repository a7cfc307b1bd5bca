import type { CalendarDate } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';
import type { ExtractedField } from '@/core/records/receiptText';

export type FieldLocation = NonNullable<ExtractedField['location']>;

/** A value together with where it came from. */
export interface FieldReading<Value> extends ExtractedField {
  value: Value;
}

interface FieldValues {
  date: CalendarDate;
  merchant: string;
  grossAmount: MinorUnits;
  currency: CurrencyCode;
  vatLines: VatLine[];
  documentNumber: string;
  withholdingAmount: MinorUnits;
}

/** Null for a field that was not found. */
export type FieldReadings = { [Name in keyof FieldValues]: FieldReading<FieldValues[Name]> | null };

/** The values that an e-invoice or a QR code states. */
export type StatedValues = { [Name in keyof FieldValues]?: FieldValues[Name] | null };
