import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { StatusCard } from '@/components/cards/StatusCard';
import { ProBadge } from '@/features/pro/presentation/ProBadge';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { isSignedOutOfCloud } from '../../domain/isSignedOutOfCloud';
import { useSyncAction } from '../useSyncAction';
import { useSyncSelector } from '../useSyncSelector';

export function TurnOnCloudCard(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { runProAction } = useProGate();
  const isSignedOut = useSyncSelector(isSignedOutOfCloud);
  const turnOnCloud = useSyncSelector((state) => state.turnOnCloud);
  const [startCloudSync, isStarting] = useSyncAction(turnOnCloud, () =>
    navigation.navigate('RecoveryCode'),
  );

  const turnOnProps = { isLoading: isStarting, onPress: () => runProAction(startCloudSync) };

  // A new code would separate this device from the others, so entering theirs is the main action.
  if (isSignedOut) {
    return (
      <>
        <StatusCard
          icon="key-outline"
          tone="accent"
          title={translate('sync.entry.heading')}
          message={translate('sync.entry.message')}
          action={{
            label: translate('sync.entry.title'),
            onPress: () => navigation.navigate('RecoveryCodeEntry'),
          }}
        />
        <ActionButton {...turnOnProps} variant="text" label={translate('sync.cloud.startAgain')} />
      </>
    );
  }
  return (
    <StatusCard
      icon="cloud-outline"
      tone="accent"
      title={translate('sync.cloud.title')}
      message={translate('sync.cloud.message')}
      action={{ ...turnOnProps, label: translate('sync.cloud.turnOn'), badge: <ProBadge /> }}
    />
  );
}
