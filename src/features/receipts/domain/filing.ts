import type { Area, Direction } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { findCategory } from '@/features/tax/domain/categories';
import { listCategories } from '@/features/tax/domain/listCategories';

export const MAX_MOVE_COUNT = 500;

interface MoveTarget {
  folder: Folder;
  /** Null keeps the receipt's category where it still applies. */
  category: string | null;
  jurisdiction: Jurisdiction;
}

/** Returns the direction that a folder and a category imply, unless the user has chosen one. */
export function resolveDirection(
  receipt: Pick<Receipt, 'direction' | 'isDirectionConfirmed'>,
  folder: Folder | null,
  category: string | null,
): Direction {
  if (receipt.isDirectionConfirmed) return receipt.direction;
  if (folder?.defaultDirection === 'income') return 'income';
  return findCategory(category)?.direction ?? folder?.defaultDirection ?? receipt.direction;
}

/** Returns `category` if `area` offers it, else null. */
export function restrictCategoryToArea(
  category: string | null,
  jurisdiction: Jurisdiction,
  area: Area,
): string | null {
  return listCategories(jurisdiction, area).some(({ id }) => id === category) ? category : null;
}

/** Leaves `needsReview` unchanged, because the user has not seen the values. */
export function moveReceiptToFolder(
  receipt: Receipt,
  { folder, category, jurisdiction }: MoveTarget,
): Receipt {
  const areaCategory =
    folder.area === receipt.area
      ? receipt.category
      : restrictCategoryToArea(receipt.category, jurisdiction, folder.area);
  const direction = resolveDirection(receipt, folder, category ?? areaCategory);
  const retainedCategory = direction === receipt.direction ? areaCategory : null;
  return {
    ...receipt,
    status: 'filed',
    folderId: folder.id,
    area: folder.area,
    category: category ?? retainedCategory,
    direction,
  };
}

/** Returns true if the receipt has the values that filing it without the editor requires. */
export function isReadyToFile({ date, merchant, grossAmount }: Receipt): boolean {
  return date !== null && merchant !== null && grossAmount !== null;
}
