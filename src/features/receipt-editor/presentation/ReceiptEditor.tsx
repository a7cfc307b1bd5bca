import type { ReactNode } from 'react';

interface ReceiptEditorProps {
  receiptId: string;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: (nextReceiptId: string | null) => void;
}

// PLACEHOLDER
export function ReceiptEditor(_props: ReceiptEditorProps): ReactNode {
  return null;
}
