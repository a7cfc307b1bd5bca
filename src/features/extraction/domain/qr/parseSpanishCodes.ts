import compact from 'lodash/compact';

import { parseQuery } from './parseQuery';
import { parseExactAmount, parseExactDate } from '../exactValues';
import type { StatedValues } from '../fieldReading';

const VERIFACTU_PATH = '/ValidarQR';
const VERIFACTU_DATE = /^(?<day>\d\d)-(?<month>\d\d)-(?<year>20\d\d)$/;
const TICKETBAI_ID = /^TBAI-\w{9}-(?<day>\d\d)(?<month>\d\d)(?<year>\d\d)-/;

export function parseVerifactuCode(payload: string): StatedValues | null {
  if (!payload.includes(VERIFACTU_PATH)) return null;

  const query = parseQuery(payload);
  return {
    date: parseExactDate(query.get('fecha'), VERIFACTU_DATE),
    grossAmount: parseExactAmount(query.get('importe'), 'EUR'),
    currency: 'EUR',
    documentNumber: query.get('numserie'),
  };
}

export function parseTicketBaiCode(payload: string): StatedValues | null {
  const query = parseQuery(payload);
  const date = parseExactDate(query.get('id'), TICKETBAI_ID);
  if (date === null) return null;

  return {
    date,
    grossAmount: parseExactAmount(query.get('i'), 'EUR'),
    currency: 'EUR',
    documentNumber: compact([query.get('s'), query.get('nf')]).join('-'),
  };
}
