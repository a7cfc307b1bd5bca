import type { ReactElement } from 'react';

import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { TaskFailureSheet } from '@/components/tasks/TaskFailureSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ExportReadySheet } from './ExportReadySheet';
import type { ExportSelection } from './useExportSelection';
import type { ExportTask } from './useExportTask';
import type { ExportProgress } from '../data/exportProgress';

interface ExportSheetsProps {
  selection: ExportSelection;
  task: ExportTask;
}

export function ExportSheets({ selection, task }: ExportSheetsProps): ReactElement {
  const { translate, formatNumber } = useLocalizer();
  const { taskState } = task;
  const progress = taskState.kind === 'running' ? taskState.progress : null;

  function formatStage({ stage, stageFraction }: ExportProgress): string {
    const count = selection.counts.receiptCount;
    const completed = formatNumber(Math.round(stageFraction * count));
    return translate(`dataExport.progress.${stage}`, { completed, count });
  }

  return (
    <>
      <ProgressSheet
        isVisible={taskState.kind === 'running'}
        title={translate(`dataExport.formats.${selection.options.format}.progress`)}
        subtitle={progress ? formatStage(progress) : undefined}
        progress={progress?.fraction ?? null}
        note={translate('dataExport.progress.note')}
        onCancel={task.cancelExport}
      />
      <TaskFailureSheet
        taskState={taskState}
        title={translate('dataExport.failure.title')}
        message={translate('dataExport.failure.message')}
        onRetry={task.startExport}
        onClose={task.cancelExport}
      />
      <ExportReadySheet
        file={task.pendingFile}
        onShare={task.shareFile}
        onClose={task.dismissFile}
      />
    </>
  );
}
