import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useBackButton } from '@/components/screen/useBackButton';
import { useHiddenBottomBar } from '@/components/screen/useHiddenBottomBar';
import type { Receipt } from '@/core/records/receipt';

export interface ListSelection {
  /** The receipts that can be selected. */
  receipts: readonly Receipt[];
  /** The selected receipts that are still in `receipts`, in the same order. */
  selectedReceipts: readonly Receipt[];
  isSelecting: boolean;
  isSelected: (receipt: Receipt) => boolean;
  /** Replaces the selection, and enters selection mode even if `receipts` is empty. */
  selectReceipts: (receipts: readonly Receipt[]) => void;
  toggleReceipt: (receipt: Receipt) => void;
  endSelection: () => void;
}

/** While selecting, the bottom bar is hidden and Android's back button ends the selection. */
export function useReceiptSelection(receipts: readonly Receipt[]): ListSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isFocused = useIsFocused();
  const isSelecting = selectedIds !== null;
  if (isSelecting && receipts.length === 0) setSelectedIds(null);

  function toggleReceipt({ id }: Receipt): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }

  function endSelection(): void {
    setSelectedIds(null);
  }

  useHiddenBottomBar(isSelecting);
  useBackButton(isSelecting && isFocused, endSelection);

  return {
    receipts,
    selectedReceipts: selectedIds ? receipts.filter(({ id }) => selectedIds.has(id)) : [],
    isSelecting,
    isSelected: ({ id }) => selectedIds?.has(id) ?? false,
    selectReceipts: (nextReceipts) => setSelectedIds(new Set(nextReceipts.map(({ id }) => id))),
    toggleReceipt,
    endSelection,
  };
}
