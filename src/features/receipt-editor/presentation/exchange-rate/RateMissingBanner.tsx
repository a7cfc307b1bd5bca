import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { RateLookup } from './useRateLookup';
import { useFieldValue } from '../form/useFieldValue';

interface RateMissingBannerProps {
  rateLookup: RateLookup;
  onRetry: () => void;
}

export function RateMissingBanner({
  rateLookup,
  onRetry,
}: RateMissingBannerProps): ReactElement | null {
  const { translate } = useLocalizer();
  const hasManualRate = useFieldValue('manualRate').trim() !== '';
  if (rateLookup.kind !== 'missing' || hasManualRate) return null;

  const { reason } = rateLookup;
  const retryAction = { label: translate('common.retry'), onPress: onRetry };
  return (
    <Banner
      tone="warning"
      icon={reason === 'unreachable' ? 'wifi-off' : 'swap-horizontal'}
      title={translate('receipts.flags.rateMissing')}
      message={translate('editor.rate.missing', {
        reason: translate(`editor.rate.reasons.${reason}`),
      })}
      action={reason === 'dateMissing' ? undefined : retryAction}
    />
  );
}
