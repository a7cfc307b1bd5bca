import type { Area } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import { listTargetAreas } from '@/features/folders/domain/folderSections';

/** Returns the areas that all `receipts` may move to. An inbox receipt's area is only a suggestion. */
export function listMoveAreas(receipts: readonly Receipt[]): Area[] {
  const hasPrivateReceipt = receipts.some(
    ({ status, area }) => status === 'filed' && area === 'private',
  );
  return listTargetAreas(hasPrivateReceipt ? 'private' : null);
}
