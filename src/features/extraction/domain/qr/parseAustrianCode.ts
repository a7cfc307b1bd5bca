import { sumGrossByRate } from './sumGrossByRate';
import { parseExactDate } from '../exactValues';
import type { StatedValues } from '../fieldReading';

const LOCAL_TIME = /^(?<year>20\d\d)-(?<month>\d\d)-(?<day>\d\d)T/;
/** The fifth amount is at one of several special rates. */
const VAT_RATES = ['20', '10', '13', '0', null];
/** "TRA" in Base64, in place of the turnover counter. */
const TRAINING_MARKER = 'VFJB';

/** Parses the code of an Austrian till (RKSV). */
export function parseAustrianCode(payload: string): StatedValues | null {
  if (!payload.startsWith('_R1-AT')) return null;

  const [, , , documentNumber, time, ...fields] = payload.split('_');
  if (fields[VAT_RATES.length] === TRAINING_MARKER) return null;

  const amounts = sumGrossByRate(fields.slice(0, VAT_RATES.length), VAT_RATES);
  return amounts && { ...amounts, documentNumber, date: parseExactDate(time, LOCAL_TIME) };
}
