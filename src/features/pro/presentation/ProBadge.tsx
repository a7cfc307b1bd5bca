import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/badges/StatusBadge';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

/** Marks a locked action. Renders nothing once Pro is owned. */
export function ProBadge(): ReactElement | null {
  const { translate } = useLocalizer();
  const isProOwned = useDeviceSetting('proOwned');

  return isProOwned ? null : <StatusBadge icon="lock" label={translate('pro.shortName')} />;
}
