import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function SyncRow({ mode }: { mode: 'cloud' | 'nas' }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const isActive = useDeviceSetting('syncMode') === mode;
  // Turning sync off stays possible without Pro.
  const RowComponent = isActive ? ListRow : ProRow;

  return (
    <RowComponent
      isCompact
      hasChevron
      icon={PRO_FEATURE_ICONS[`${mode}Sync`]}
      title={translate(`pro.features.${mode}Sync.title`)}
      onPress={() => navigation.navigate('Sync', { initialMode: mode })}
    />
  );
}
