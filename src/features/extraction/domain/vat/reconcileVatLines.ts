import isEqual from 'lodash/isEqual';
import xorWith from 'lodash/xorWith';

import type { VatReading } from './vatContext';
import { CONFIDENCE } from '../confidence';

/**
 * Chooses between the VAT of an e-invoice or a QR code and the printed VAT. A code has only gross
 * amounts, so its VAT is calculated, and a printed table that adds up outranks it.
 */
export function reconcileVatLines(stated: VatReading | undefined, printed: VatReading): VatReading {
  if (!stated) return printed;
  if (stated.value.length === 0) return null;
  if (stated.origin === 'e-invoice' || printed?.confidence !== CONFIDENCE.confirmed) return stated;

  const differingLines = xorWith(stated.value, printed.value, isEqual);
  return differingLines.length === 0 ? stated : printed;
}
