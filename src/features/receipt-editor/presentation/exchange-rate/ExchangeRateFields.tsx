import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { AmountText } from '@/components/text/AmountText';
import { convertToBaseCurrency } from '@/core/money';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RateMissingBanner } from './RateMissingBanner';
import { useRateLookup } from './useRateLookup';
import { formatRate, isQuoteInverted, parseRate } from '../../domain/rateText';
import { FieldHint } from '../fields/FieldHint';
import { PairedTextFieldError } from '../fields/PairedTextFieldError';
import { TextField } from '../fields/TextField';
import { useAmountCodec } from '../form/useAmountCodec';
import { useFieldValue } from '../form/useFieldValue';

/** The fetched rate is the placeholder of the rate field, so typing overrides it. */
export function ExchangeRateFields(): ReactElement | null {
  const localizer = useLocalizer();
  const { translate, formatMoney } = localizer;
  const { baseCurrency } = useTaxSettings();
  const { parseAmount } = useAmountCodec();
  const currency = useFieldValue('currency');
  const grossAmount = parseAmount(useFieldValue('grossAmount'));
  const rateText = useFieldValue('manualRate').trim();
  const { rateLookup, retryLookup } = useRateLookup();
  if (!rateLookup) return null;

  const fetchedRate = rateLookup.kind === 'found' ? rateLookup.rate : null;
  const rate = rateText === '' ? fetchedRate : parseRate(rateText, baseCurrency);
  const baseAmount =
    grossAmount === null || rate === null
      ? null
      : convertToBaseCurrency(grossAmount, { currency, baseCurrency, rate });
  const rateStatus = rateText === '' ? rateLookup : ({ kind: 'manual' } as const);
  const quotedCurrencies = isQuoteInverted(baseCurrency)
    ? { currency: baseCurrency, unit: currency }
    : { currency, unit: baseCurrency };

  return (
    <>
      <EqualColumns>
        <TextField
          isPaired
          name="manualRate"
          label={translate('editor.rate.label', quotedCurrencies)}
          placeholder={
            formatRate(fetchedRate, baseCurrency, localizer) || translate('editor.rate.placeholder')
          }
          inputMode="decimal"
        />
        <Column accessible>
          <FieldFrame label={translate('editor.rate.baseAmount', { currency: baseCurrency })}>
            <AmountText color={baseAmount === null ? 'textSecondary' : 'text'}>
              {baseAmount === null ? '–' : formatMoney(baseAmount, baseCurrency)}
            </AmountText>
          </FieldFrame>
        </Column>
      </EqualColumns>
      <PairedTextFieldError name="manualRate" />
      {rateStatus.kind === 'missing' ? (
        <RateMissingBanner reason={rateStatus.reason} onRetry={retryLookup} />
      ) : (
        <FieldHint icon="swap-horizontal">
          {translate(`editor.rate.hints.${rateStatus.kind}`)}
        </FieldHint>
      )}
    </>
  );
}
