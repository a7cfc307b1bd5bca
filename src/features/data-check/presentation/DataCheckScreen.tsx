import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ListRowFrame } from '@/components/lists/ListRowFrame';
import { ListScreen } from '@/components/screen/ListScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { TaskFailureSheet } from '@/components/tasks/TaskFailureSheet';
import { useCancellableTask } from '@/components/tasks/useCancellableTask';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { DataCheckSummary } from './DataCheckSummary';
import { FileProblemRow } from './FileProblemRow';
import { checkData, type DataCheckProgress, type DataCheckReport } from '../data/checkData';
import { listFileProblems } from '../domain/listFileProblems';

export function DataCheckScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { translate, formatNumber } = useLocalizer();
  const receipts = useRecords(services.database.receipts);
  const { taskState, startTask, cancelTask } = useCancellableTask<DataCheckProgress>();
  const [report, setReport] = useState<DataCheckReport | null>(null);
  const fileProblems = report ? listFileProblems(receipts, report.fileHashes) : [];
  const progress = taskState.kind === 'running' ? taskState.progress : null;

  function startCheck(): void {
    startTask(
      (control) => checkData(services, control),
      (newReport) => setReport(newReport),
    );
  }

  function formatProgress({ checkedFileCount, totalFileCount }: DataCheckProgress): string {
    return translate('dataCheck.progressCount', {
      checked: formatNumber(checkedFileCount),
      total: formatNumber(totalFileCount),
    });
  }

  return (
    <>
      <ListScreen
        header={<ScreenHeader title={translate('dataCheck.title')} onBack={navigation.goBack} />}
        ListHeaderComponent={
          <DataCheckSummary
            report={report}
            fileProblemCount={fileProblems.length}
            onStartCheck={startCheck}
          />
        }
        data={fileProblems}
        keyExtractor={({ receipt }) => receipt.id}
        renderItem={({ item, index }) => (
          <ListRowFrame isFirst={index === 0} isLast={index === fileProblems.length - 1}>
            <FileProblemRow {...item} />
          </ListRowFrame>
        )}
      />
      <ProgressSheet
        isVisible={taskState.kind === 'running'}
        title={translate('dataCheck.progressTitle')}
        subtitle={progress ? formatProgress(progress) : undefined}
        progress={progress && progress.checkedFileCount / progress.totalFileCount}
        onCancel={cancelTask}
      />
      <TaskFailureSheet
        taskState={taskState}
        title={translate('dataCheck.failureTitle')}
        message={translate('dataCheck.failureMessage')}
        onRetry={startCheck}
        onClose={cancelTask}
      />
    </>
  );
}
