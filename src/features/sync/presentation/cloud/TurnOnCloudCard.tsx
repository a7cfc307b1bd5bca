import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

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

  return (
    <StatusCard
      icon="cloud-outline"
      tone="accent"
      title={translate('sync.cloud.title')}
      message={translate('sync.cloud.message')}
      action={{
        variant: isSignedOut ? 'secondary' : 'primary',
        label: translate(isSignedOut ? 'sync.cloud.startAgain' : 'sync.cloud.turnOn'),
        badge: <ProBadge />,
        isLoading: isStarting,
        onPress: () => runProAction(startCloudSync),
      }}
    />
  );
}
