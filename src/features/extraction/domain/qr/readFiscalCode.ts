import { parseAustrianCode } from './parseAustrianCode';
import { parseGermanCode } from './parseGermanCode';
import { parseRussianCode } from './parseRussianCode';
import { parseTicketBaiCode, parseVerifactuCode } from './parseSpanishCodes';
import { isStorableAmount } from '../exactValues';
import type { StatedValues } from '../fieldReading';

const CODE_PARSERS = [
  parseGermanCode,
  parseAustrianCode,
  parseRussianCode,
  parseVerifactuCode,
  parseTicketBaiCode,
];

/** Some tills print codes whose amounts are all zero. */
function hasDateAndTotal(values: StatedValues | null): boolean {
  return Boolean(values?.date && values.grossAmount && isStorableAmount(values.grossAmount));
}

/** Returns the values of the first valid fiscal code among the QR payloads. */
export function readFiscalCode(payloads: readonly string[]): StatedValues | null {
  return (
    payloads
      .flatMap((payload) => CODE_PARSERS.map((parseCode) => parseCode(payload.trim())))
      .find(hasDateAndTotal) ?? null
  );
}
