import { attachFile } from '@/features/receipts/data/attachFile';
import {
  type ReceiptEdit,
  saveReceipt,
  type SaveReceiptResult,
} from '@/features/receipts/data/saveReceipt';
import type { AppServices } from '@/infrastructure/services/appServices';

import type { AttachmentFailureReason } from './pickAttachment';
import type { SubmittedValues } from '../domain/receiptFormValues';

/** After `attachmentFailed`, the values are saved. */
type SubmissionResult =
  SaveReceiptResult | { kind: 'attachmentFailed'; reason: AttachmentFailureReason };

/** Saves everything that the form holds. It can be called again after a failure at any step. */
export async function submitReceipt(
  services: AppServices,
  edit: ReceiptEdit & { values: SubmittedValues },
): Promise<SubmissionResult> {
  const { attachment } = edit.values;
  const result = await saveReceipt(services, edit);
  if (result.kind !== 'saved') return result;
  if (!attachment) return result;

  const attachResult = await attachFile(services, result.receipt.id, attachment);
  if (attachResult.kind === 'attached') return result;
  const reason = attachResult.kind === 'failed' ? attachResult.reason : attachResult.kind;
  return { kind: 'attachmentFailed', reason };
}
