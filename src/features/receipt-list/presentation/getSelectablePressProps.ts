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
export function getSelectablePressProps({
  receipt,
  selection,
  onOpen,
}: SelectableReceiptProps): PressProps {
  function toggleReceipt(): void {
    playHaptic(selection.isSelecting ? 'selection' : 'impact');
    selection.toggleReceipt(receipt);
  }

  if (!selection.isSelecting) {
    return { role: 'button', onPress: () => onOpen(receipt), onLongPress: toggleReceipt };
  }
  return {
    role: 'checkbox',
    'aria-checked': selection.isSelected(receipt),
    onPress: toggleReceipt,
    // Without this handler, releasing the long press that began the selection would count as a tap.
    onLongPress: toggleReceipt,
  };
}
