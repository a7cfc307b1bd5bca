import { attachFile } from '@/features/receipts/data/files/attachFile';
import { isRetryableFailure } from '@/features/receipts/data/files/fileFailure';
import { readPickedFile } from '@/features/receipts/data/files/pickedFiles';
import {
  type ReceiptEdit,
  saveReceipt,
  type SaveReceiptResult,
} from '@/features/receipts/data/saveReceipt';
import { type Duplicate, findDuplicate } from '@/features/receipts/domain/duplicates';
import { startRecurrence } from '@/features/recurring/data/startRecurrence';
import type { AppServices } from '@/infrastructure/services/appServices';

import type { AttachmentFailureReason } from './pickAttachment';
import type { SubmittedValues } from '../domain/receiptFormValues';

type Submission = ReceiptEdit & { values: SubmittedValues };

/** After `attachmentFailed`, the values are saved. */
type SubmissionResult =
  | SaveReceiptResult
  | { kind: 'attachmentFailed'; reason: AttachmentFailureReason; isRetryable: boolean };

/** Finds a receipt that already has the attached file. */
async function findAttachmentDuplicate(
  { crypto, database, fileSystem }: AppServices,
  { openedReceipt, values, isDuplicateConfirmed }: Submission,
): Promise<Duplicate | null> {
  if (!values.attachment || isDuplicateConfirmed) return null;
  const content = await readPickedFile(fileSystem, values.attachment);
  // attachFile reports this failure after the values are saved.
  if (content.kind === 'failed') return null;

  const fileHash = await crypto.computeSha256(content.bytes);
  return findDuplicate({ ...openedReceipt, ...values, fileHash }, database.receipts.getRecords());
}

/** Saves everything that the form holds. It can be called again after a failure at any step. */
export async function submitReceipt(
  services: AppServices,
  edit: Submission,
): Promise<SubmissionResult> {
  const { attachment, recurrenceInterval } = edit.values;
  const duplicate = await findAttachmentDuplicate(services, edit);
  if (duplicate) return { kind: 'duplicate', duplicate };

  const result = await saveReceipt(services, edit);
  if (result.kind !== 'saved') return result;

  if (recurrenceInterval) await startRecurrence(services, result.receipt.id, recurrenceInterval);
  if (!attachment) return result;

  const attachResult = await attachFile(services, result.receipt.id, attachment);
  if (attachResult.kind === 'attached') return result;
  if (attachResult.kind === 'receiptChanged') {
    return { kind: 'attachmentFailed', reason: 'receiptChanged', isRetryable: false };
  }
  const isRetryable = isRetryableFailure(attachResult);
  return { kind: 'attachmentFailed', reason: attachResult.reason, isRetryable };
}
