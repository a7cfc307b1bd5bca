import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { YearPicker } from '@/components/selection/YearPicker';
import type { ScreenProps } from '@/core/routes';
import { NoticeBanner } from '@/features/summary/presentation/NoticeBanner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ExportActionBar } from './ExportActionBar';
import { ExportSheets } from './ExportSheets';
import { FolderChecklist } from './FolderChecklist';
import { FormatSection } from './FormatSection';
import { InboxWarning } from './InboxWarning';
import { IncompleteExportBanner } from './IncompleteExportBanner';
import { QuarterPicker } from './QuarterPicker';
import { useExportSelection } from './useExportSelection';
import { useExportTask } from './useExportTask';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const selection = useExportSelection(route.params);
  const { options, scope, taxYear, counts, notices, changeChoices } = selection;
  const task = useExportTask(options);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={translate('dataExport.title')}
          onBack={navigation.goBack}
          actions={<YearPicker {...taxYear} />}
        />
      }
      footer={<ExportActionBar selection={selection} onExport={task.startExport} />}
    >
      <QuarterPicker
        quarter={selection.quarter}
        onChange={(quarter) => changeChoices({ quarter })}
      />
      <IncompleteExportBanner />
      <InboxWarning scope={scope} receiptCount={counts.inboxCount} />
      <FormatSection selection={selection} />
      <FolderChecklist selection={selection} />
      {/* Notices depend on the folders. Above them, they would move the rows between taps. */}
      {notices.map((notice) => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
      <ExportSheets selection={selection} task={task} />
    </ScrollScreen>
  );
}
