import pick from 'lodash/pick';

import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord, stampUserEdit } from '@/core/records/syncedRecord';
import { getActiveFolder } from '@/features/folders/data/getActiveFolder';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import {
  type PlannedWrite,
  saveChangesWithResult,
} from '@/infrastructure/storage/saveChangesWithResult';

import { getReceipts } from './getReceipts';
import { returnToInboxIfOrphaned } from './orphanedReceipts';
import type { Duplicate } from '../domain/duplicates';
import { MAX_MOVE_COUNT, moveReceiptToFolder } from '../domain/filing';
import { findInboxDuplicates } from '../domain/findInboxDuplicates';
import { isInInbox } from '../domain/receiptLists';

const MOVED_FIELD_NAMES = [
  'status',
  'folderId',
  'area',
  'category',
  'direction',
  'businessSharePercent',
  'isDuplicateConfirmed',
] as const;

export interface MoveRequest {
  receiptIds: readonly string[];
  folderId: string;
  category?: string | null;
  /** Omit it to keep each receipt's share. */
  businessSharePercent?: number;
  /** With `ask`, the default, nothing is moved if the selection has a duplicate. */
  duplicatePolicy?: 'ask' | 'skip' | 'confirm';
}

export interface CompletedMove {
  kind: 'moved';
  folderId: string;
  /** The moved receipts as they were before the move. */
  previousReceipts: Receipt[];
  /** The number of expenses that the move turned into income. */
  newIncomeCount: number;
}

export type MoveResult =
  | CompletedMove
  | { kind: 'duplicates'; duplicates: Map<string, Duplicate> }
  | { kind: 'folderMissing' };

function planMove(
  { database, clock }: AppServices,
  {
    receiptIds,
    folderId,
    category = null,
    businessSharePercent,
    duplicatePolicy = 'ask',
  }: MoveRequest,
): PlannedWrite<MoveResult> {
  const folder = getActiveFolder(database, folderId);
  if (!folder) return { result: { kind: 'folderMissing' } };

  const selection = getReceipts(database, receiptIds).filter(isActiveRecord);
  // A filed receipt already counts in the totals, so moving it cannot add a duplicate.
  const duplicates = findInboxDuplicates(
    selection.filter(isInInbox),
    database.receipts.getRecords(),
  );
  if (duplicates.size > 0 && duplicatePolicy === 'ask') {
    return { result: { kind: 'duplicates', duplicates } };
  }

  const target = { folder, category, jurisdiction: getTaxSettings(database).jurisdiction };
  const previousReceipts =
    duplicatePolicy === 'skip' ? selection.filter(({ id }) => !duplicates.has(id)) : selection;
  const receipts = previousReceipts.map((receipt) => {
    const isDuplicateConfirmed = receipt.isDuplicateConfirmed || duplicates.has(receipt.id);
    const movedReceipt = moveReceiptToFolder(
      {
        ...receipt,
        isDuplicateConfirmed,
        businessSharePercent: businessSharePercent ?? receipt.businessSharePercent,
      },
      target,
    );
    return stampUserEdit(movedReceipt, clock.getTimestamp());
  });
  const newIncomeCount = previousReceipts.filter(
    ({ direction }, index) => direction === 'expense' && receipts[index]?.direction === 'income',
  ).length;
  return {
    changes: { receipts },
    result: { kind: 'moved', folderId, previousReceipts, newIncomeCount },
  };
}

export async function moveReceipts(
  services: AppServices,
  request: MoveRequest,
): Promise<MoveResult> {
  const { length } = request.receiptIds;
  if (length > MAX_MOVE_COUNT) {
    throw new RangeError(`receiptIds.length is ${length}; the maximum is ${MAX_MOVE_COUNT}`);
  }
  return saveChangesWithResult(services.database, () => planMove(services, request));
}

/** Reverts only the fields that the move set, and skips receipts that have moved again since. */
export function undoMove({ database, clock }: AppServices, move: CompletedMove): Promise<void> {
  function revertReceipt(previousReceipt: Receipt): Receipt | null {
    const receipt = database.receipts.getRecord(previousReceipt.id);
    if (receipt?.folderId !== move.folderId) return null;

    const fields = pick(previousReceipt, MOVED_FIELD_NAMES);
    const revertedReceipt = returnToInboxIfOrphaned(database, { ...receipt, ...fields });
    return stampUserEdit(revertedReceipt, clock.getTimestamp());
  }

  return database.saveChanges(() => ({
    receipts: move.previousReceipts.flatMap((receipt) => revertReceipt(receipt) ?? []),
  }));
}
