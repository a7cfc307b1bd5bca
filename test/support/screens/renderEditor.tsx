import { waitFor } from '@testing-library/react-native';

import type { Language } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import { CaptureProvider } from '@/features/capture/presentation/CaptureProvider';
import { ReceiptEditor } from '@/features/receipt-editor/presentation/ReceiptEditor';
import { ReceiptsProvider } from '@/features/receipts/presentation/ReceiptsProvider';

import type { TestServices } from '../openTestServices';
import { pressControl } from './pressControl';
import { renderComponent } from './renderComponent';

interface EditorOptions {
  /** Omit it for a new entry. */
  receiptId?: string;
  preselectedFolderId?: string;
  language?: Language;
}

export interface EditorDriver {
  /** Presses Save, waits until the editor is done, and resolves with all stored receipts. */
  saveForm(): Promise<readonly Receipt[]>;
}

export async function renderEditor(
  services: TestServices,
  { receiptId, preselectedFolderId, language }: EditorOptions = {},
): Promise<EditorDriver> {
  const onDone = jest.fn();
  await renderComponent(
    <ReceiptsProvider>
      <CaptureProvider>
        <ReceiptEditor
          receiptId={receiptId ?? null}
          preselectedFolderId={preselectedFolderId}
          onDirtyChange={jest.fn()}
          onDone={onDone}
        />
      </CaptureProvider>
    </ReceiptsProvider>,
    { services, language },
  );

  return {
    async saveForm() {
      onDone.mockClear();
      await pressControl('button', /^(Save|Speichern)$/);
      await waitFor(() => expect(onDone).toHaveBeenCalled());
      return services.database.receipts.getRecords();
    },
  };
}
