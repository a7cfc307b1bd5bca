import { useMemo } from 'react';

import type { Receipt } from '@/core/records/receipt';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import type { ListSelection } from './useReceiptSelection';

export interface SelectableReceiptProps {
  receipt: Receipt;
  selection: ListSelection;
  onOpen: (receipt: Receipt) => void;
}

interface PressProps {
  role: 'button' | 'checkbox';
  'aria-checked'?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

/** A tap opens the receipt and a long press selects it. While selecting, both toggle it. */
export function useSelectablePressProps({
  receipt,
  selection,
  onOpen,
}: SelectableReceiptProps): PressProps {
  const { isSelecting, toggleReceipt } = selection;
  const isSelected = selection.isSelected(receipt);

  // A stable result lets the other rows skip rendering when one row is toggled.
  return useMemo(() => {
    function toggleSelection(): void {
      playHaptic(isSelecting ? 'selection' : 'impact');
      toggleReceipt(receipt);
    }

    return {
      role: isSelecting ? 'checkbox' : 'button',
      'aria-checked': isSelecting ? isSelected : undefined,
      onPress: () => (isSelecting ? toggleSelection() : onOpen(receipt)),
      // Always set, or releasing the long press that began the selection would count as a tap.
      onLongPress: toggleSelection,
    };
  }, [isSelecting, isSelected, receipt, toggleReceipt, onOpen]);
}
