import { type Receipt, receiptSchema } from '@/core/records/receipt';
import { stampUserEdit } from '@/core/records/syncedRecord';
import { getActiveFolder } from '@/features/folders/data/getActiveFolder';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { Database } from '@/infrastructure/storage/openDatabase';
import {
  type PlannedWrite,
  saveChangesWithResult,
} from '@/infrastructure/storage/saveChangesWithResult';

import { returnToInboxIfOrphaned } from './orphanedReceipts';
import { getReceiptText, listTextChanges } from './receiptTexts';
import { type Duplicate, findDuplicate } from '../domain/duplicates';
import { findPaymentDuplicate } from '../domain/paymentMatches';
import {
  applyReceiptChanges,
  getChangedValues,
  getReceiptValues,
  markUserFields,
  type ReceiptValues,
  resolveMoneyConflict,
} from '../domain/receiptValues';

export interface ReceiptEdit {
  /** The receipt that the form was filled from: a stored one, or the draft of a manual entry. */
  openedReceipt: Receipt;
  /** Only the values that differ from `openedReceipt` are applied. */
  values: Partial<ReceiptValues>;
  /** True after "Save anyway". */
  isDuplicateConfirmed?: boolean;
}

export type SaveReceiptResult =
  { kind: 'saved'; receipt: Receipt } | { kind: 'duplicate'; duplicate: Duplicate };

/** Saving restores a receipt that another device deleted meanwhile, so that no input is lost. */
function getCurrentReceipt(database: Database, openedReceipt: Receipt): Receipt {
  const storedReceipt = database.receipts.getRecord(openedReceipt.id) ?? openedReceipt;
  const content = storedReceipt.isPurged ? openedReceipt : storedReceipt;
  return { ...content, updatedAt: storedReceipt.updatedAt, deletedAt: null };
}

function applyFolderArea(database: Database, receipt: Receipt): Receipt {
  const folder = getActiveFolder(database, receipt.folderId);
  return folder ? { ...receipt, area: folder.area } : returnToInboxIfOrphaned(database, receipt);
}

function findUnconfirmedDuplicate(
  database: Database,
  previousReceipt: Receipt,
  receipt: Receipt,
): Duplicate | null {
  const receipts = database.receipts.getRecords();
  const isNewlyFiled = previousReceipt.status === 'inbox' && receipt.status === 'filed';
  return (
    findDuplicate(receipt, receipts) ??
    (isNewlyFiled ? findPaymentDuplicate(receipt, receipts) : null)
  );
}

function planSave(
  { database, clock }: AppServices,
  { openedReceipt, values, isDuplicateConfirmed = false }: ReceiptEdit,
): PlannedWrite<SaveReceiptResult> {
  const { baseCurrency } = getTaxSettings(database);
  const currentReceipt = getCurrentReceipt(database, openedReceipt);
  const initialValues = getReceiptValues(openedReceipt, baseCurrency);
  const changedValues = getChangedValues(initialValues, values);
  const changes = resolveMoneyConflict(changedValues, initialValues, currentReceipt);
  const editedReceipt = applyFolderArea(database, {
    ...applyReceiptChanges(currentReceipt, changes, baseCurrency),
    isDuplicateConfirmed: isDuplicateConfirmed || currentReceipt.isDuplicateConfirmed,
  });
  // Backup and sync would refuse a record that violates the schema.
  const receipt = receiptSchema.parse(stampUserEdit(editedReceipt, clock.getTimestamp()));

  const duplicate = findUnconfirmedDuplicate(database, currentReceipt, receipt);
  if (duplicate) return { result: { kind: 'duplicate', duplicate } };

  const text = markUserFields(getReceiptText(database, receipt.id), changes);
  return {
    changes: { receiptTexts: listTextChanges(database, text), receipts: [receipt] },
    result: { kind: 'saved', receipt },
  };
}

/**
 * Applies the user's changes to the current record, so that a recognition result, rate or sync
 * that arrived while the editor was open is kept. The receipt is filed if it has a folder.
 */
export function saveReceipt(services: AppServices, edit: ReceiptEdit): Promise<SaveReceiptResult> {
  return saveChangesWithResult(services.database, () => planSave(services, edit));
}
