import { type StoreApi, useStore } from 'zustand';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { RecognitionState } from '../../data/createRecognitionStore';
import type { ReadProgress } from '../../data/readStoredFile';

interface Recognition {
  /** Null while the receipt is queued, and until its first page is read. */
  progress: ReadProgress | null;
  /** True if the receipt is still pending because its result could not be written. */
  isUnsaved: boolean;
  retryRecognition: () => void;
}

const [RecognitionStoreContext, useRecognitionStore] =
  createRequiredContext<StoreApi<RecognitionState>>('RecognitionStoreContext');
export { RecognitionStoreContext };

export function useRecognition(receiptId: string): Recognition {
  const store = useRecognitionStore();
  const progress = useStore(store, (state) =>
    state.activeReceiptId === receiptId ? state.progress : null,
  );
  const isUnsaved = useStore(store, (state) => state.unsavedReceiptIds.includes(receiptId));
  const [retryRecognition] = useAsyncAction(() => store.getState().retryRecognition(receiptId));

  return { progress, isUnsaved, retryRecognition };
}
