import { type ReactElement, useState } from 'react';

import type { ActionButtonProps } from '@/components/buttons/ActionButton';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Receipt } from '@/core/records/receipt';
import { purgeReceipts } from '@/features/receipts/data/purgeReceipts';
import { restoreReceipts } from '@/features/receipts/data/restoreReceipts';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

interface TrashActions {
  restoreAction: ActionButtonProps;
  purgeAction: ActionButtonProps;
  /** Must be rendered by the caller. */
  purgeSheet: ReactElement;
}

/** `onDone` is called after `receipts` were restored or deleted permanently. */
export function useTrashActions(receipts: readonly Receipt[], onDone: () => void): TrashActions {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const [purgeIds, setPurgeIds] = useState<string[]>([]);
  const receiptIds = receipts.map(({ id }) => id);

  const [startRestore, isRestoring] = useAsyncAction(async () => {
    await restoreReceipts(services, receiptIds);
    onDone();
    showSuccess(translate('receiptList.trash.restored', { count: receiptIds.length }));
  });

  const [startPurge, isPurging] = useAsyncAction(async () => {
    await purgeReceipts(services, purgeIds);
    setPurgeIds([]);
    onDone();
    showSuccess(translate('receiptList.trash.purged', { count: purgeIds.length }));
  });

  const purgeLabel = translate('receiptList.trash.purge');
  return {
    restoreAction: {
      label: translate('receiptList.trash.restore'),
      isDisabled: receiptIds.length === 0,
      isLoading: isRestoring,
      onPress: startRestore,
    },
    purgeAction: {
      label: purgeLabel,
      variant: 'destructive',
      isDisabled: receiptIds.length === 0,
      onPress: () => setPurgeIds(receiptIds),
    },
    purgeSheet: (
      <ConfirmSheet
        isVisible={purgeIds.length > 0}
        onClose={() => setPurgeIds([])}
        icon="delete-forever-outline"
        tone="error"
        title={translate('receiptList.trash.purgeTitle', { count: purgeIds.length })}
        message={translate('receiptList.trash.purgeMessage')}
        actions={[
          { label: purgeLabel, variant: 'destructive', isLoading: isPurging, onPress: startPurge },
          {
            label: translate('common.cancel'),
            variant: 'secondary',
            onPress: () => setPurgeIds([]),
          },
        ]}
      />
    ),
  };
}
