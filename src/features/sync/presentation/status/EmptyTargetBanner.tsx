import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useSyncSelector } from '../useSyncSelector';

/** A sync completes onboarding by downloading the tax settings, unless the target has none. */
export function EmptyTargetBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const isOnboarded = useIsOnboarded();
  const hasSynced = useSyncSelector(
    (state) => state.status === 'idle' && state.lastSyncAt !== null,
  );
  if (isOnboarded || !hasSynced) return null;

  return (
    <Banner
      title={translate('sync.emptyTarget.title')}
      message={translate('sync.emptyTarget.message')}
      action={{
        label: translate('sync.emptyTarget.action'),
        onPress: () => navigation.navigate('TaxSetup'),
      }}
    />
  );
}
