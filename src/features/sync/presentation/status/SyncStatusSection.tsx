import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FileProgressCard } from './FileProgressCard';
import { ReportedRecordList } from './ReportedRecordList';
import { useLastSyncLabel } from './useLastSyncLabel';
import { useSyncSelector } from '../useSyncSelector';

function LastSyncRow(): ReactElement {
  const { translate } = useLocalizer();
  const { colors } = useTheme();
  const isSyncing = useSyncSelector((state) => state.status === 'syncing');
  const lastSyncLabel = useLastSyncLabel();

  if (isSyncing) {
    return (
      <ListRow
        isCompact
        icon="sync"
        title={translate('sync.status.syncing')}
        accessory={<ActivityIndicator aria-hidden color={colors.accentText} />}
      />
    );
  }
  return (
    <ListRow
      isCompact
      icon={lastSyncLabel === null ? 'clock-outline' : 'check'}
      tone={lastSyncLabel === null ? 'neutral' : 'success'}
      title={translate('sync.status.lastSynced')}
      value={lastSyncLabel ?? translate('sync.status.never')}
    />
  );
}

function PendingUploadsRow(): ReactElement {
  const { translate } = useLocalizer();
  const recordCount = useSyncSelector((state) => state.pendingRecordCount);
  const fileCount = useSyncSelector((state) => state.pendingFileCount);
  const countLabels = compact([
    recordCount > 0 && translate('sync.status.recordCount', { count: recordCount }),
    fileCount > 0 && translate('sync.status.fileCount', { count: fileCount }),
  ]);
  const isPending = countLabels.length > 0;

  return (
    <ListRow
      isCompact
      icon="tray-arrow-up"
      tone={isPending ? 'warning' : 'neutral'}
      title={translate('sync.status.waiting')}
      value={isPending ? countLabels.join('\n') : translate('sync.status.nothing')}
    />
  );
}

export function SyncStatusSection(): ReactElement {
  const { translate } = useLocalizer();
  const { runProAction } = useProGate();
  const requestSync = useSyncSelector((state) => state.requestSync);

  return (
    <>
      <SectionHeader
        title={translate('sync.status.title')}
        action={{
          label: translate('sync.status.syncNow'),
          onPress: () => runProAction(() => void requestSync()),
        }}
      />
      <ListGroup>
        <LastSyncRow />
        <PendingUploadsRow />
      </ListGroup>
      <FileProgressCard />
      <ReportedRecordList />
    </>
  );
}
