import type { ReactElement } from 'react';

import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { TaskFailureSheet } from '@/components/tasks/TaskFailureSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RestorePlanSheet } from './RestorePlanSheet';
import type { Restore } from './useRestore';

export function RestoreSheets({ restore }: { restore: Restore }): ReactElement {
  const { translate } = useLocalizer();
  const { stage, taskState, chooseFile, confirmRestore, cancelRestore } = restore;
  const isRunning = taskState.kind === 'running';
  const progress = isRunning ? taskState.progress : null;

  return (
    <>
      <ProgressSheet
        isVisible={isRunning && stage?.kind === 'checking'}
        title={translate('backup.restore.checkingTitle')}
        note={translate('backup.restore.checkingNote')}
        progress={progress}
        onCancel={cancelRestore}
      />
      <RestorePlanSheet
        plan={stage?.kind === 'confirming' ? stage.plan : null}
        onConfirm={confirmRestore}
        onClose={cancelRestore}
      />
      <ProgressSheet
        isVisible={isRunning && stage?.kind === 'merging'}
        title={translate('backup.restore.mergingTitle')}
        note={translate('backup.restore.mergingNote')}
        progress={progress}
      />
      <TaskFailureSheet
        taskState={taskState}
        title={translate('backup.restore.failureTitle')}
        message={translate('backup.restore.failureMessage')}
        onRetry={chooseFile}
        onClose={cancelRestore}
      />
    </>
  );
}
