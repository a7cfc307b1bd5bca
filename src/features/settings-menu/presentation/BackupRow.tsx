import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useBackupStatus } from '@/features/backup/presentation/useBackupStatus';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useSyncStore } from '@/features/sync/presentation/useSyncStore';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { lastBackupText, deviceOnlyText } = useBackupStatus();
  // With NAS sync, the originals that exist only here are those that wait for their upload.
  const pendingFileCount = useStore(useSyncStore(), (state) => state.pendingFileCount);
  const originalsText =
    pendingFileCount > 0
      ? translate('backup.status.deviceOnly', { count: pendingFileCount })
      : deviceOnlyText;

  return (
    <ProRow
      isCompact
      icon={PRO_FEATURE_ICONS.backup}
      title={translate('pro.features.backup.title')}
      subtitle={compact([lastBackupText, originalsText]).join('\n')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
