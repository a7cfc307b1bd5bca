import { type ReactElement, useState } from 'react';

import { createManualReceipt } from '@/features/receipts/data/createNewReceipt';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

import { type EditorCallbacks, EditorForm } from './EditorForm';
import { MissingReceiptScreen } from './MissingReceiptScreen';

export interface EditorSessionProps extends EditorCallbacks {
  /** Null creates a manual entry. */
  receiptId: string | null;
  preselectedFolderId?: string;
}

/** Edits one receipt from mount to unmount. The form remains after a purge by another device. */
export function EditorSession({ receiptId, ...formProps }: EditorSessionProps): ReactElement {
  const services = useServices();
  const { receipts } = services.database;
  const [openedReceipt] = useState(() =>
    receiptId === null ? createManualReceipt(services) : receipts.getRecord(receiptId),
  );
  const storedReceipt = useRecord(receipts, openedReceipt?.id ?? null);

  if (!openedReceipt || openedReceipt.isPurged) {
    return <MissingReceiptScreen onClose={formProps.onClose} />;
  }
  return (
    <EditorForm
      {...formProps}
      receipt={storedReceipt && !storedReceipt.isPurged ? storedReceipt : openedReceipt}
      openedReceipt={receiptId === null ? null : openedReceipt}
    />
  );
}
