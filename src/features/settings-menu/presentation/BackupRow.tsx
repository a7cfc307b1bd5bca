import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { useBackupStatus } from '@/features/backup/presentation/useBackupStatus';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { lastBackupText, deviceOnlyText } = useBackupStatus();

  return (
    <ProRow
      isCompact
      icon={PRO_FEATURE_ICONS.backup}
      title={translate('pro.features.backup.title')}
      subtitle={compact([lastBackupText, deviceOnlyText]).join('\n')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
