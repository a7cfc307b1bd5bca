import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FileProblemList } from './FileProblemList';
import type { ExportedFile } from '../data/createExport';

interface ExportReadySheetProps {
  file: ExportedFile | null;
  onShare: (file: ExportedFile) => void;
  onClose: () => void;
}

export function ExportReadySheet({ file, onShare, onClose }: ExportReadySheetProps): ReactElement {
  const { translate } = useLocalizer();
  const problemCount = file?.fileProblems.size ?? 0;
  const warnings = compact([
    file?.isIncomplete && translate('dataExport.incomplete.message'),
    problemCount > 0 && translate('dataExport.fileWarning', { count: problemCount }),
  ]);
  const hasWarnings = warnings.length > 0;

  return (
    <ConfirmSheet
      isVisible={file !== null}
      onClose={onClose}
      icon={hasWarnings ? 'file-alert-outline' : 'check-circle-outline'}
      tone={hasWarnings ? 'warning' : 'success'}
      title={translate(
        file?.isIncomplete ? 'dataExport.incomplete.title' : 'dataExport.ready.title',
      )}
      message={hasWarnings ? warnings.join(' ') : translate('dataExport.ready.message')}
      actions={[
        {
          label: translate('dataExport.ready.share'),
          icon: 'export-variant',
          onPress: () => file && onShare(file),
        },
        { label: translate('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      {file !== null && problemCount > 0 && <FileProblemList fileProblems={file.fileProblems} />}
    </ConfirmSheet>
  );
}
