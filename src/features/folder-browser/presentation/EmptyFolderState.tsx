import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useCapture } from '@/features/capture/presentation/useCapture';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface EmptyFolderStateProps {
  folderId: string;
  year: number;
  hasOtherYears: boolean;
}

export function EmptyFolderState({
  folderId,
  year,
  hasOtherYears,
}: EmptyFolderStateProps): ReactElement {
  const { translate } = useLocalizer();
  const { scanReceipt } = useCapture();
  const textKey = hasOtherYears ? 'folderBrowser.emptyYear' : 'folderBrowser.empty';

  return (
    <EmptyState
      illustration="folder"
      title={translate(`${textKey}.title`, { year })}
      message={translate(`${textKey}.message`)}
    >
      <ActionButton
        variant="secondary"
        icon="line-scan"
        label={translate('receipts.scanReceipt')}
        onPress={() => scanReceipt(folderId)}
      />
    </EmptyState>
  );
}
