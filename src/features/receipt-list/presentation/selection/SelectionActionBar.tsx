import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { ActionBar } from '@/components/screen/ActionBar';
import { MAX_MOVE_COUNT } from '@/features/receipts/domain/filing';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';

import type { ListSelection } from './useReceiptSelection';

interface SelectionActionBarProps {
  selection: ListSelection;
  onDelete: () => void;
  onMove: () => void;
}

export function SelectionActionBar({
  selection: { selectedReceipts, selectReceipts },
  onDelete,
  onMove,
}: SelectionActionBarProps): ReactElement {
  const { translate } = useLocalizer();
  const isEmpty = selectedReceipts.length === 0;
  const isOverLimit = selectedReceipts.length > MAX_MOVE_COUNT;

  const limitBanner = (
    <Column style={{ paddingVertical: SPACING.rowGap }}>
      <Banner
        tone="warning"
        message={translate('receiptList.move.limit', { count: MAX_MOVE_COUNT })}
        action={{
          label: translate('receiptList.move.applyLimit', { count: MAX_MOVE_COUNT }),
          onPress: () => selectReceipts(selectedReceipts.slice(0, MAX_MOVE_COUNT)),
        }}
      />
    </Column>
  );

  return (
    <ActionBar accessory={isOverLimit && limitBanner}>
      <ActionButton
        variant="destructive"
        icon="trash-can-outline"
        label={translate('common.delete')}
        isDisabled={isEmpty}
        onPress={onDelete}
      />
      <ActionButton
        icon="folder-move-outline"
        label={translate('receiptList.move.action')}
        isDisabled={isEmpty || isOverLimit}
        onPress={onMove}
      />
    </ActionBar>
  );
}
