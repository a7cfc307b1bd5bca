import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/badges/StatusBadge';
import { ListRow } from '@/components/lists/ListRow';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useCloudAccount } from '@/features/sync/presentation/cloud/useCloudAccount';
import { useSyncSelector } from '@/features/sync/presentation/useSyncSelector';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const STATUS_TONES = { idle: 'success', syncing: 'accent', paused: 'warning' } as const;

export function SyncRow({ mode }: { mode: 'cloud' | 'nas' }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { hasCloudAccount } = useCloudAccount();
  const status = useSyncSelector((state) => (state.mode === mode ? state.status : 'off'));
  // Turning sync off and deleting cloud data stay possible without Pro.
  const isUngated = status !== 'off' || (mode === 'cloud' && hasCloudAccount);
  const RowComponent = isUngated ? ListRow : ProRow;

  return (
    <RowComponent
      isCompact
      hasChevron
      icon={PRO_FEATURE_ICONS[`${mode}Sync`]}
      title={translate(`pro.features.${mode}Sync.title`)}
      trailing={
        status !== 'off' && (
          <StatusBadge
            tone={STATUS_TONES[status]}
            label={translate(`settings.syncStatus.${status}`)}
          />
        )
      }
      onPress={() => navigation.navigate('Sync', { initialMode: mode })}
    />
  );
}
