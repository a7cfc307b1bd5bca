import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { ExportedFile } from '../data/createExport';

const MAX_LISTED_PROBLEM_COUNT = 3;

interface ExportReadySheetProps {
  file: ExportedFile | null;
  onShare: (file: ExportedFile) => void;
  onClose: () => void;
}

export function ExportReadySheet({ file, onShare, onClose }: ExportReadySheetProps): ReactElement {
  const { translate, formatDayAndMonth } = useLocalizer();
  const problems = file ? [...file.fileProblems] : [];
  const hasProblems = problems.length > 0;
  const messageKey = hasProblems ? 'dataExport.fileWarning' : 'dataExport.ready.message';

  return (
    <ConfirmSheet
      isVisible={file !== null}
      onClose={onClose}
      icon={hasProblems ? 'file-alert-outline' : 'check-circle-outline'}
      tone={hasProblems ? 'warning' : 'success'}
      title={translate('dataExport.ready.title')}
      message={translate(messageKey, { count: problems.length })}
      actions={[
        {
          label: translate('dataExport.ready.share'),
          icon: 'export-variant',
          onPress: () => file && onShare(file),
        },
        { label: translate('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      {hasProblems && (
        <ListGroup>
          {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(([{ receipt }, problem]) => (
            <ListRow
              key={receipt.id}
              isCompact
              isTruncated
              title={receipt.merchant ?? translate('receipts.untitled')}
              subtitle={joinLabels(
                receipt.date && formatDayAndMonth(receipt.date),
                translate(`dataExport.fileProblems.${problem}`),
              )}
            />
          ))}
        </ListGroup>
      )}
      {problems.length > MAX_LISTED_PROBLEM_COUNT && (
        <AppText variant="caption" color="textSecondary" align="center">
          {translate('dataExport.ready.moreProblems')}
        </AppText>
      )}
    </ConfirmSheet>
  );
}
