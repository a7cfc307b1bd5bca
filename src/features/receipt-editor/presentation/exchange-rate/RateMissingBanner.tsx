import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { RateMissingReason } from './useRateLookup';

interface RateMissingBannerProps {
  reason: RateMissingReason;
  onRetry: () => void;
}

export function RateMissingBanner({ reason, onRetry }: RateMissingBannerProps): ReactElement {
  const { translate } = useLocalizer();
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
