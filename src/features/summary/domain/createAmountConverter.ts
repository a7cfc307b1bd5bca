import { getFractionDigitCount } from '@/core/currencies';
import { convertToBaseCurrency, type MinorUnits } from '@/core/money';

/** Far above the relative error of a few floating-point operations, which is below 1e-15. */
const RELATIVE_TOLERANCE = 1e-12;

/**
 * Returns a function with the results of `convertToBaseCurrency`. Decimal division is too slow for
 * thousands of amounts, so it runs only where a floating-point quotient is too near a half to round.
 */
export function createAmountConverter(
  conversion: Parameters<typeof convertToBaseCurrency>[1],
): (amount: MinorUnits) => MinorUnits {
  const { currency, baseCurrency, rate } = conversion;
  const digitDifference = getFractionDigitCount(baseCurrency) - getFractionDigitCount(currency);
  const factor = 10 ** digitDifference / Number(rate);

  return (amount) => {
    const quotient = amount * factor;
    const distanceToHalf = Math.abs(quotient - Math.floor(quotient) - 0.5);
    const isAmbiguous = distanceToHalf <= Math.abs(quotient) * RELATIVE_TOLERANCE;
    // Adding zero converts -0 to 0.
    return isAmbiguous ? convertToBaseCurrency(amount, conversion) : Math.round(quotient) + 0;
  };
}
