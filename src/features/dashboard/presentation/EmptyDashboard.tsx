import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useCapture } from '@/features/capture/presentation/useCapture';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function EmptyDashboard(): ReactElement {
  const { translate } = useLocalizer();
  const { scanReceipt, importDocuments } = useCapture();

  return (
    <ScrollScreen isFullWidth header={<LargeScreenHeader title={translate('dashboard.title')} />}>
      <EmptyState
        illustration="receipts"
        title={translate('dashboard.empty.title')}
        message={translate('dashboard.empty.message')}
      >
        <ActionButton
          icon="line-scan"
          label={translate('receipts.scanReceipt')}
          onPress={scanReceipt}
        />
        <ActionButton
          variant="text"
          label={translate('dashboard.empty.importFile')}
          onPress={importDocuments}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
