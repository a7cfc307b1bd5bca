import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useSyncAction } from '../useSyncAction';
import { useSyncSelector } from '../useSyncSelector';

export function ReplaceCodeRow(): ReactElement {
  const { translate } = useLocalizer();
  const hasCode = useSyncSelector((state) => state.recoveryCode !== null);
  const replaceRecoveryCode = useSyncSelector((state) => state.replaceRecoveryCode);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const [startReplacement, isReplacing] = useSyncAction(replaceRecoveryCode, closeSheet);

  return (
    <>
      {hasCode && (
        <ListGroup>
          <ListRow
            icon="key-change"
            title={translate('sync.replacement.action')}
            subtitle={translate('sync.replacement.description')}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListGroup>
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        icon="key-change"
        tone="warning"
        title={translate('sync.replacement.title')}
        message={translate('sync.replacement.message')}
        actions={[
          {
            variant: 'destructive',
            label: translate('sync.replacement.confirm'),
            isLoading: isReplacing,
            onPress: startReplacement,
          },
          {
            variant: 'secondary',
            label: translate('common.cancel'),
            isDisabled: isReplacing,
            onPress: closeSheet,
          },
        ]}
      />
    </>
  );
}
