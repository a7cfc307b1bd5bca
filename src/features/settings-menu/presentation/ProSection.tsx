import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useRestorePurchase } from '@/features/pro/presentation/useRestorePurchase';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { BackupRow } from './BackupRow';
import { ProStatusBanner } from './ProStatusBanner';
import { SyncRow } from './SyncRow';

export function ProSection(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { isProOwned } = useProGate();
  const [restorePurchase, isRestoring] = useRestorePurchase();
  const restoreAction = {
    label: translate(isRestoring ? 'pro.restoring' : 'pro.restorePurchase'),
    onPress: restorePurchase,
  };

  return (
    <>
      <SectionHeader
        title={translate('pro.shortName')}
        action={isProOwned ? undefined : restoreAction}
      />
      <ListGroup>
        <ProStatusBanner />
        <ProRow
          isCompact
          icon={PRO_FEATURE_ICONS.export}
          title={translate('settings.rows.export')}
          onPress={() => navigation.navigate('Export', {})}
        />
        <BackupRow />
        <SyncRow mode="cloud" />
        <SyncRow mode="nas" />
        <ProRow
          isCompact
          icon={PRO_FEATURE_ICONS.themes}
          title={translate('settings.rows.theme')}
          onPress={() => navigation.navigate('Theme')}
        />
      </ListGroup>
    </>
  );
}
