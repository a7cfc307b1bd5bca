import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { ProStore } from '../data/createProStore';

const NOTICE_TONES = {
  pending: 'warning',
  cancelled: 'accent',
  purchaseFailed: 'error',
  nothingToRestore: 'warning',
  restoreFailed: 'error',
  notSaved: 'error',
  refunded: 'warning',
} as const;

export function PurchaseBanner({ store }: { store: ProStore }): ReactElement | null {
  const { translate } = useLocalizer();
  const { notice, price } = useStore(store);

  if (notice) {
    return (
      <Banner
        tone={NOTICE_TONES[notice]}
        icon={notice === 'pending' ? 'clock-outline' : undefined}
        title={translate(`pro.notices.${notice}.title`)}
        message={translate(`pro.notices.${notice}.message`)}
      />
    );
  }
  if (price.kind !== 'unavailable') return null;
  return (
    <Banner
      tone="warning"
      icon="store-off-outline"
      title={translate('pro.notices.storeUnavailable.title')}
      message={translate('pro.notices.storeUnavailable.message')}
    />
  );
}
