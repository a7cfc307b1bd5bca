import sumBy from 'lodash/sumBy';

import type { Figure } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';
import { applyDirectionSign } from '@/features/receipts/domain/signedAmounts';

import type { FigureReceipt } from './listFigureReceipts';

/** Returns the value of `figure` from its receipts, or null if none of them adds an amount. */
export function sumFigureReceipts(
  entries: readonly FigureReceipt[],
  figure: Figure,
): MinorUnits | null {
  if (entries.every(({ amount }) => amount === null)) return null;

  const hasOneDirection =
    figure.type === 'vat' || ('direction' in figure && figure.direction !== undefined);
  return sumBy(entries, ({ receipt, amount }) => {
    if (amount === null) return 0;
    return hasOneDirection ? amount : applyDirectionSign(amount, receipt.direction);
  });
}
