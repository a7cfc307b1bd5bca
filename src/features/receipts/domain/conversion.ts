import type { CurrencyCode } from '@/core/currencies';
import { convertToBaseCurrency, type DecimalString, type MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';

interface ReceiptRate {
  baseCurrency: CurrencyCode;
  rate: DecimalString;
  source: NonNullable<Receipt['fxRateSource']>;
}

/** A rate to a previous base currency counts as missing. */
export function isRateMissing(receipt: Receipt, baseCurrency: CurrencyCode): boolean {
  if (receipt.currency === baseCurrency) return false;
  return receipt.fxRateToBase === null || receipt.baseCurrency !== baseCurrency;
}

/** Returns `grossAmount` in `baseCurrency`, or null if the amount or the rate is missing. */
export function getBaseAmount(receipt: Receipt, baseCurrency: CurrencyCode): MinorUnits | null {
  if (receipt.currency === baseCurrency) return receipt.grossAmount;
  return isRateMissing(receipt, baseCurrency) ? null : receipt.baseAmount;
}

export function clearRate(receipt: Receipt): Receipt {
  return {
    ...receipt,
    baseCurrency: null,
    fxRateToBase: null,
    fxRateSource: null,
    baseAmount: null,
  };
}

/** Sets the four conversion fields together. */
export function applyRate(receipt: Receipt, { baseCurrency, rate, source }: ReceiptRate): Receipt {
  const { currency, grossAmount } = receipt;
  if (currency === baseCurrency) return clearRate(receipt);

  const baseAmount =
    grossAmount === null
      ? null
      : convertToBaseCurrency(grossAmount, { currency, baseCurrency, rate });
  return { ...receipt, baseCurrency, fxRateToBase: rate, fxRateSource: source, baseAmount };
}

/** Makes `baseAmount` match `grossAmount` at the stored rate. */
function recalculateBaseAmount(receipt: Receipt): Receipt {
  const { baseCurrency, fxRateToBase: rate, fxRateSource: source } = receipt;
  if (baseCurrency === null || rate === null || source === null) return receipt;
  return applyRate(receipt, { baseCurrency, rate, source });
}

/** A changed currency invalidates every rate; a changed date invalidates a fetched rate. */
export function updateConversion(previousReceipt: Receipt, receipt: Receipt): Receipt {
  const hasCurrencyChanged = receipt.currency !== previousReceipt.currency;
  const isFetchedRateStale =
    receipt.fxRateSource !== 'manual' && receipt.date !== previousReceipt.date;
  if (hasCurrencyChanged || isFetchedRateStale) return clearRate(receipt);
  return recalculateBaseAmount(receipt);
}
