import { type ReactElement, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import type { Receipt } from '@/core/records/receipt';
import { getActiveFolder } from '@/features/folders/data/getActiveFolder';
import type { Duplicate } from '@/features/receipts/domain/duplicates';
import { DuplicateSheet } from '@/features/receipts/presentation/DuplicateSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import type { ReceiptForm } from './useReceiptForm';
import { submitReceipt } from '../../data/submitReceipt';
import type { SubmittedValues } from '../../domain/receiptFormValues';
import { formatAttachmentFailure } from '../formatAttachmentFailure';

interface SaveRequest {
  nextReceiptId: string | null;
  isDuplicateConfirmed: boolean;
}

interface SubmissionCallbacks {
  onSaved: (nextReceiptId: string | null) => void;
  onInvalid: (fieldNames: string[]) => void;
}

interface ReceiptSubmission {
  /** Validates and saves the form, then passes `nextReceiptId` to `onSaved`. */
  submitForm: (nextReceiptId: string | null) => void;
  isSaving: boolean;
  /** Must be rendered by the caller. */
  duplicateSheet: ReactElement;
}

export function useReceiptSubmission(
  form: ReceiptForm,
  openedReceipt: Receipt,
  { onSaved, onInvalid }: SubmissionCallbacks,
): ReceiptSubmission {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess, showError } = useToast();
  const [conflict, setConflict] = useState<(SaveRequest & { duplicate: Duplicate }) | null>(null);

  function announceSave({ folderId }: Receipt): void {
    const folder = getActiveFolder(services.database, folderId);
    showSuccess(
      folder ? translate('editor.filed', { folder: folder.name }) : translate('editor.keptInInbox'),
    );
  }

  async function saveValues(values: SubmittedValues, request: SaveRequest): Promise<void> {
    const result = await submitReceipt(services, {
      openedReceipt,
      values,
      isDuplicateConfirmed: request.isDuplicateConfirmed,
    });

    setConflict(result.kind === 'duplicate' ? { ...request, duplicate: result.duplicate } : null);
    if (result.kind === 'attachmentFailed') {
      if (!result.isRetryable) form.setValue('attachment', null, { shouldDirty: true });
      const reason = formatAttachmentFailure(result.reason, translate);
      showError(translate('editor.attachment.savedWithoutFile', { reason }));
    } else if (result.kind === 'saved') {
      announceSave(result.receipt);
      onSaved(request.nextReceiptId);
    }
  }

  function reportErrors(errors: FieldErrors): void {
    showError(translate('editor.invalidForm'));
    onInvalid(Object.keys(errors));
  }

  const [startSave, isSaving] = useAsyncAction((request: SaveRequest) =>
    form.handleSubmit((values) => saveValues(values, request), reportErrors)(),
  );

  return {
    submitForm: (nextReceiptId) => startSave({ nextReceiptId, isDuplicateConfirmed: false }),
    isSaving,
    duplicateSheet: (
      <DuplicateSheet
        duplicate={conflict?.duplicate ?? null}
        isSaving={isSaving}
        onClose={() => setConflict(null)}
        onConfirm={() => conflict && startSave({ ...conflict, isDuplicateConfirmed: true })}
      />
    ),
  };
}
