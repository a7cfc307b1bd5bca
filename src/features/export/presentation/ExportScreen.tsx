import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { YearPicker } from '@/components/selection/YearPicker';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ExportActionBar } from './ExportActionBar';
import { ExportSheets } from './ExportSheets';
import { ExportWarnings } from './ExportWarnings';
import { FolderChecklist } from './FolderChecklist';
import { FormatSection } from './FormatSection';
import { QuarterPicker } from './QuarterPicker';
import { useExportSelection } from './useExportSelection';
import { useExportTask } from './useExportTask';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const selection = useExportSelection(route.params);
  const { options, years, changeChoices } = selection;
  const task = useExportTask(options);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={translate('dataExport.title')}
          onBack={navigation.goBack}
          actions={
            <YearPicker
              year={options.period.year}
              years={years}
              onChange={(year) => changeChoices({ year })}
            />
          }
        />
      }
      footer={<ExportActionBar selection={selection} onExport={task.startExport} />}
    >
      <QuarterPicker
        quarter={selection.quarter}
        onChange={(quarter) => changeChoices({ quarter })}
      />
      <ExportWarnings selection={selection} />
      <FormatSection selection={selection} />
      <FolderChecklist selection={selection} />
      <ExportSheets selection={selection} task={task} />
    </ScrollScreen>
  );
}
