import type { Receipt } from '@/core/records/receipt';
import { stampAutomaticChange } from '@/core/records/syncedRecord';
import type { ExtractionResult } from '@/features/extraction/domain/extractReceiptFields';
import { findLocalOriginal } from '@/features/receipts/data/files/findLocalOriginal';
import { getReceiptText, listTextChanges } from '@/features/receipts/data/receiptTexts';
import {
  type CrashGuard,
  createCrashGuard,
} from '@/features/receipts/data/rendering/createCrashGuard';
import type { MerchantHistory } from '@/features/receipts/domain/createMerchantHistory';
import { findInboxDuplicates } from '@/features/receipts/domain/findInboxDuplicates';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { Database, DatabaseChanges } from '@/infrastructure/storage/openDatabase';

import { type ReadProgress, readStoredFile } from './readStoredFile';
import { applyExtraction, hasUserEdit } from '../domain/applyExtraction';

interface RecognitionOptions {
  history: MerchantHistory;
  /** Receives null when reading starts, and then the progress after each page. */
  onProgress: (progress: ReadProgress | null) => void;
}

function createRecognitionGuard({ fileSystem }: AppServices, fileHash: string): CrashGuard {
  return createCrashGuard(fileSystem, fileHash, 'recognition');
}

function createFailureChanges(database: Database, receipt: Receipt): DatabaseChanges {
  // A user who has already entered the values has nothing left to retry.
  const isEntered = receipt.date !== null && receipt.grossAmount !== null;
  const recognitionStatus = isEntered ? 'skipped' : 'failed';
  // A file that was shared before onboarding was imported without the user's base currency.
  const currency = hasUserEdit(receipt) ? receipt.currency : getTaxSettings(database).baseCurrency;
  const unreadReceipt: Receipt = {
    ...receipt,
    currency,
    recognitionStatus,
    needsReview: !isEntered,
  };
  return { receipts: [stampAutomaticChange(unreadReceipt)] };
}

/** A receipt that was filed before it was read had no values for the duplicate check. */
function returnToInboxIfDuplicate(database: Database, receipt: Receipt): Receipt {
  if (receipt.status !== 'filed') return receipt;

  const duplicates = findInboxDuplicates([receipt], database.receipts.getRecords());
  return duplicates.size > 0 ? { ...receipt, status: 'inbox', folderId: null } : receipt;
}

function createResultChanges(
  database: Database,
  receipt: Receipt,
  extraction: ExtractionResult,
  history: MerchantHistory,
): DatabaseChanges {
  const text = getReceiptText(database, receipt.id);
  const result = applyExtraction({ receipt, text }, extraction, history);
  return {
    receiptTexts: listTextChanges(database, result.text),
    receipts: [stampAutomaticChange(returnToInboxIfDuplicate(database, result.receipt))],
  };
}

/**
 * Reads the file of a pending receipt, and stores its values or the status `failed`. Does nothing
 * if the file is on another device, which reads it. Rejects only if storage fails.
 */
export async function recognizeReceipt(
  services: AppServices,
  pendingReceipt: Receipt,
  { history, onProgress }: RecognitionOptions,
): Promise<void> {
  const { database } = services;
  const { fileHash } = pendingReceipt;
  const original = await findLocalOriginal(services, pendingReceipt);
  if (fileHash === null || !original) return;

  onProgress(null);
  const { taxCountry } = getTaxSettings(database).jurisdiction;
  const request = { ...original, taxCountry, onProgress };
  const extraction = await createRecognitionGuard(services, fileHash)
    .runAttempt(() => readStoredFile(services, request))
    .catch(() => null);
  await database.saveChanges(() => {
    const receipt = database.receipts.getRecord(pendingReceipt.id);
    if (receipt?.recognitionStatus !== 'pending') return {};
    if (extraction === null) return createFailureChanges(database, receipt);
    return createResultChanges(database, receipt, extraction, history);
  });
}

/** Returns a receipt whose recognition has failed to the queue. */
export async function resetFailedRecognition(
  services: AppServices,
  receiptId: string,
): Promise<void> {
  const { database } = services;
  const fileHash = database.receipts.getRecord(receiptId)?.fileHash;
  if (fileHash) await createRecognitionGuard(services, fileHash).resetAttempts();

  await database.saveChanges(() => {
    const receipt = database.receipts.getRecord(receiptId);
    if (receipt?.recognitionStatus !== 'failed') return {};
    return { receipts: [stampAutomaticChange({ ...receipt, recognitionStatus: 'pending' })] };
  });
}
