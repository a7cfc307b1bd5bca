import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { usePauseMessage } from './usePauseMessage';
import { isCredentialFailure } from '../../domain/isCredentialFailure';
import { useSyncSelector } from '../useSyncSelector';

/** `isCompact` is for screens outside this feature, which have no field for the credentials. */
export function PauseBanner({ isCompact = false }: { isCompact?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { runProAction } = useProGate();
  const cause = useSyncSelector((state) => state.failureCause);
  const requestSync = useSyncSelector((state) => state.requestSync);
  const message = usePauseMessage(isCompact);
  if (cause === null || message === null) return null;

  const retryAction = {
    label: translate(cause === 'proRequired' ? 'sync.paused.unlock' : 'sync.paused.retry'),
    onPress: () => runProAction(() => void requestSync()),
  };
  const credentialsAction = isCompact
    ? { label: translate('sync.paused.fix'), onPress: () => navigation.navigate('Sync', {}) }
    : undefined;

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={translate('sync.paused.title')}
      message={message}
      action={isCredentialFailure(cause) ? credentialsAction : retryAction}
    />
  );
}
