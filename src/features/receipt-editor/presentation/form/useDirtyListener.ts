import { useEffect } from 'react';

import type { ReceiptForm } from './useReceiptForm';

/** Reports unsaved changes without re-rendering the calling component, and false on unmount. */
export function useDirtyListener(
  { subscribe }: ReceiptForm,
  onDirtyChange: (isDirty: boolean) => void,
): void {
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { isDirty: true },
      callback: ({ isDirty }) => onDirtyChange(Boolean(isDirty)),
    });
    return () => {
      unsubscribe();
      onDirtyChange(false);
    };
  }, [subscribe, onDirtyChange]);
}
