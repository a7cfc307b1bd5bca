import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { TurnOnCloudCard } from './TurnOnCloudCard';
import { isSignedOutOfCloud } from '../../domain/isSignedOutOfCloud';
import { SyncStatusSection } from '../status/SyncStatusSection';
import { SyncNote } from '../SyncNote';
import { useSyncSelector } from '../useSyncSelector';

export function CloudSection(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const activeMode = useSyncSelector((state) => state.mode);
  const isSignedOut = useSyncSelector(isSignedOutOfCloud);
  if (isSignedOut) return <TurnOnCloudCard />;

  const isConnected = activeMode === 'cloud';
  return (
    <>
      {isConnected ? <SyncStatusSection /> : <TurnOnCloudCard />}
      <SyncNote icon="image-off-outline">{translate('sync.cloud.scope')}</SyncNote>
      {activeMode === 'nas' && (
        <SyncNote icon="swap-horizontal">{translate('sync.cloud.replacesNas')}</SyncNote>
      )}
      <SectionHeader title={translate('sync.cloud.devices')} />
      <ListGroup>
        {isConnected && (
          <ListRow
            hasChevron
            icon="key-outline"
            title={translate('sync.code.title')}
            subtitle={translate('sync.code.description')}
            onPress={() => navigation.navigate('RecoveryCode')}
          />
        )}
        <ProRow
          hasChevron
          icon="cellphone-link"
          title={translate('sync.entry.title')}
          subtitle={translate('sync.entry.description')}
          onPress={() => navigation.navigate('RecoveryCodeEntry')}
        />
      </ListGroup>
    </>
  );
}
