import type { Dispatch, SetStateAction } from 'react';

import { createRequiredContext } from '@/infrastructure/createRequiredContext';

interface SheetStack {
  /** In opening order: the last sheet is the topmost. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SHEET_HOST_NAME = 'sheets';

export const [SheetStackContext, useSheetStack] =
  createRequiredContext<SheetStack>('SheetStackContext');
