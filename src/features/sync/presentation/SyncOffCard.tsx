import type { ReactElement } from 'react';

import { StatusCard } from '@/components/cards/StatusCard';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useSyncAction } from './useSyncAction';
import { useSyncSelector } from './useSyncSelector';

export function SyncOffCard(): ReactElement {
  const { translate } = useLocalizer();
  const isOff = useSyncSelector((state) => state.mode === 'off');
  const turnOffSync = useSyncSelector((state) => state.turnOffSync);
  const [startTurningOff, isTurningOff] = useSyncAction(turnOffSync);

  if (isOff) {
    return (
      <StatusCard
        icon="shield-check-outline"
        tone="success"
        title={translate('sync.off.title')}
        message={translate('sync.off.message')}
      />
    );
  }
  return (
    <StatusCard
      icon="sync-off"
      tone="neutral"
      title={translate('sync.turnOff.title')}
      message={translate('sync.turnOff.message')}
      action={{
        label: translate('sync.turnOff.action'),
        isLoading: isTurningOff,
        onPress: startTurningOff,
      }}
    />
  );
}
