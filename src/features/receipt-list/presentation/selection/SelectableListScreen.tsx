import { type ComponentProps, type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/screen/ListScreen';
import type { Receipt } from '@/core/records/receipt';
import { DeleteReceiptsSheet } from '@/features/receipts/presentation/DeleteReceiptsSheet';

import { SelectionActionBar } from './SelectionActionBar';
import { SelectionHeader } from './SelectionHeader';
import type { ListSelection } from './useReceiptSelection';
import { MoveSheet } from '../move/MoveSheet';

export type SelectableListScreenProps<TItem> = ComponentProps<typeof ListScreen<TItem>> & {
  selection: ListSelection;
};

/** `receipts` is a snapshot, because the action removes them from the selection. */
interface PendingAction {
  type: 'move' | 'delete';
  receipts: readonly Receipt[];
}

/** A list whose `header` and `footer` are replaced while the user selects receipts. */
export function SelectableListScreen<TItem>({
  selection,
  header,
  footer,
  ...listProps
}: SelectableListScreenProps<TItem>): ReactElement {
  const { isSelecting, selectedReceipts, endSelection } = selection;
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  const pendingReceipts = pendingAction?.receipts ?? [];

  const actionBar = (
    <SelectionActionBar
      selection={selection}
      onDelete={() => setPendingAction({ type: 'delete', receipts: selectedReceipts })}
      onMove={() => setPendingAction({ type: 'move', receipts: selectedReceipts })}
    />
  );

  return (
    <>
      <ListScreen
        {...listProps}
        header={isSelecting ? <SelectionHeader selection={selection} /> : header}
        footer={isSelecting ? actionBar : footer}
      />
      <MoveSheet
        isVisible={pendingAction?.type === 'move'}
        receipts={pendingReceipts}
        onClose={() => setPendingAction(null)}
        onMoved={endSelection}
      />
      <DeleteReceiptsSheet
        isVisible={pendingAction?.type === 'delete'}
        receiptIds={pendingReceipts.map(({ id }) => id)}
        onClose={() => setPendingAction(null)}
        onDeleted={endSelection}
      />
    </>
  );
}
