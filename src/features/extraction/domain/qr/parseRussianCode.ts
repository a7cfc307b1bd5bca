import { parseQuery } from './parseQuery';
import { parseExactAmount, parseExactDate } from '../exactValues';
import type { StatedValues } from '../fieldReading';

const LOCAL_TIME = /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)T\d{4}/;
/** The operations in which the customer receives money: the refund of a sale, and a payout. */
const PAYOUT_OPERATIONS: readonly (string | null)[] = ['2', '3'];

/** Parses the code of a Russian fiscal receipt: `t=20260314T1842&s=1249.50&fn=…&i=731&fp=…&n=1`. */
export function parseRussianCode(payload: string): StatedValues | null {
  const query = parseQuery(payload);
  const amount = parseExactAmount(query.get('s'), 'RUB');
  if (amount === null || !query.has('fn')) return null;

  return {
    date: parseExactDate(query.get('t'), LOCAL_TIME),
    grossAmount: PAYOUT_OPERATIONS.includes(query.get('n')) ? -amount : amount,
    currency: 'RUB',
    documentNumber: query.get('i'),
  };
}
