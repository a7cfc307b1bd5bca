import { parseExactAmount } from '../exactValues';
import type { StatedValues } from '../fieldReading';

const EURO_AMOUNT = /^EUR([\d.]+)$/;

function parsePaymentCode(payload: string): StatedValues | null {
  const [serviceTag, , , , , payee, , amountText = ''] = payload
    .split('\n')
    .map((line) => line.trim());
  if (serviceTag !== 'BCD' || !payee) return null;

  const grossAmount = parseExactAmount(EURO_AMOUNT.exec(amountText)?.[1], 'EUR');
  return grossAmount ? { merchant: payee, grossAmount, currency: 'EUR' } : { merchant: payee };
}

/** Returns the payee and amount of the first SEPA transfer code (EPC, GiroCode) among the payloads. */
export function readPaymentCode(payloads: readonly string[]): StatedValues | null {
  return payloads.map(parsePaymentCode).find(Boolean) ?? null;
}
