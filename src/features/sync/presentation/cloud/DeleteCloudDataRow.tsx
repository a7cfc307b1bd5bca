import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { Column } from '@/components/layout/Column';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/useToast';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';

import { useCloudAccount } from './useCloudAccount';
import type { SyncPauseCause } from '../../domain/syncState';
import { formatFailureWithAdvice } from '../failureMessages';
import { useSyncSelector } from '../useSyncSelector';

export function DeleteCloudDataRow(): ReactElement {
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { hasCloudAccount, refreshCloudAccount } = useCloudAccount();
  const deleteCloudData = useSyncSelector((state) => state.deleteCloudData);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [failureCause, setFailureCause] = useState<SyncPauseCause | null>(null);

  function closeSheet(): void {
    setIsSheetVisible(false);
    setFailureCause(null);
  }

  const [startDeletion, isDeleting] = useAsyncAction(async () => {
    const result = await deleteCloudData();
    refreshCloudAccount();
    if (result.kind === 'failed') return setFailureCause(result.cause);
    closeSheet();
    showSuccess(translate('sync.deletion.done'));
  });

  return (
    <>
      {hasCloudAccount && (
        <Column style={{ paddingTop: SPACING.rowGap }}>
          <ListGroup>
            <ListRow
              isCompact
              icon="trash-can-outline"
              tone="error"
              title={translate('sync.deletion.action')}
              onPress={() => setIsSheetVisible(true)}
            />
          </ListGroup>
        </Column>
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => {
          if (!isDeleting) closeSheet();
        }}
        icon="trash-can-outline"
        tone="error"
        title={translate('sync.deletion.title')}
        message={translate('sync.deletion.message')}
        actions={[
          {
            variant: 'destructive',
            label: translate('sync.deletion.confirm'),
            isLoading: isDeleting,
            onPress: startDeletion,
          },
          {
            variant: 'secondary',
            label: translate('common.cancel'),
            isDisabled: isDeleting,
            onPress: closeSheet,
          },
        ]}
      >
        {failureCause !== null && (
          <Banner
            tone="error"
            title={translate('sync.deletion.failed')}
            message={formatFailureWithAdvice(translate, failureCause, 'cloud')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
