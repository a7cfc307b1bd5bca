import type { ReactElement } from 'react';

import { StatusCard } from '@/components/cards/StatusCard';
import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { TaskFailureSheet } from '@/components/tasks/TaskFailureSheet';
import { AppText } from '@/components/text/AppText';
import { ProBadge } from '@/features/pro/presentation/ProBadge';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { PendingBackupSheet } from './PendingBackupSheet';
import { useBackupContent } from './useBackupContent';
import { useBackupCreation } from './useBackupCreation';
import { useBackupStatus } from './useBackupStatus';

export function BackupSection(): ReactElement {
  const { translate } = useLocalizer();
  const { runProAction } = useProGate();
  const { lastBackupAt, lastBackupText, deviceOnlyText } = useBackupStatus();
  const content = useBackupContent();
  const creation = useBackupCreation();
  const { taskState } = creation;
  const isBackedUp = lastBackupAt !== null && deviceOnlyText === null;

  return (
    <>
      <StatusCard
        icon={isBackedUp ? 'shield-check-outline' : 'shield-alert-outline'}
        tone={isBackedUp ? 'success' : 'warning'}
        title={lastBackupText}
        message={content.description}
        action={{
          label: translate('backup.create.action'),
          icon: 'export-variant',
          badge: <ProBadge />,
          isDisabled: content.isEmpty,
          isLoading: creation.isSharing,
          onPress: () => runProAction(creation.startBackup),
        }}
      >
        {deviceOnlyText !== null && (
          <AppText variant="caption" color="warningText" weight={500} align="center">
            {deviceOnlyText}
          </AppText>
        )}
      </StatusCard>
      <ProgressSheet
        isVisible={taskState.kind === 'running'}
        title={translate('backup.create.progressTitle')}
        subtitle={content.description}
        note={translate('backup.create.progressNote')}
        progress={taskState.kind === 'running' ? taskState.progress : null}
        onCancel={creation.cancelBackup}
      />
      <PendingBackupSheet
        backup={creation.pendingBackup}
        onSave={creation.sharePendingBackup}
        onClose={creation.discardPendingBackup}
      />
      <TaskFailureSheet
        taskState={taskState}
        title={translate('backup.create.failureTitle')}
        message={translate('backup.create.failureMessage')}
        onRetry={creation.startBackup}
        onClose={creation.cancelBackup}
      />
    </>
  );
}
