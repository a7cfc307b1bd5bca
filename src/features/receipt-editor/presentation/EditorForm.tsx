import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Column';
import { FormScreen } from '@/components/screen/FormScreen';
import type { Receipt } from '@/core/records/receipt';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';
import { SPACING } from '@/infrastructure/theme/metrics';

import { EditorActionBar } from './EditorActionBar';
import { EditorHeader } from './EditorHeader';
import { ReceiptFields } from './fields/ReceiptFields';
import { useDirtyListener } from './form/useDirtyListener';
import { EditorContext } from './form/useEditor';
import { useReceiptForm } from './form/useReceiptForm';
import { useReceiptSubmission } from './form/useReceiptSubmission';
import { PaymentMatchOffer } from './PaymentMatchOffer';
import { CollapsedPreview } from './preview/CollapsedPreview';
import { DocumentPreview } from './preview/DocumentPreview';
import { RecognitionBanner } from './RecognitionBanner';
import { useEditorScroll } from './useEditorScroll';
import { getInboxPosition } from '../domain/getInboxPosition';

export interface EditorCallbacks {
  /** Must keep its identity between renders. */
  onDirtyChange: (isDirty: boolean) => void;
  /** Called after a save or a deletion. Only "Save and next" passes an id. */
  onDone: (nextReceiptId: string | null) => void;
  /** Omitted when the editor is embedded beside a list. */
  onClose?: () => void;
}

interface EditorFormProps extends EditorCallbacks {
  receipt: Receipt;
  /** The stored record at the time of opening. Null for a new entry. */
  openedReceipt: Receipt | null;
  preselectedFolderId?: string;
}

export function EditorForm({
  receipt,
  openedReceipt,
  preselectedFolderId,
  onDirtyChange,
  onDone,
  onClose,
}: EditorFormProps): ReactElement {
  const receipts = useRecords(useServices().database.receipts);
  const position = openedReceipt && getInboxPosition(openedReceipt, receipts);
  const { form, editor } = useReceiptForm(receipt, preselectedFolderId ?? null);
  const {
    isPreviewCollapsed,
    isFolderFieldReached,
    folderFieldRef,
    scrollRef,
    handleScroll,
    measureFolderField,
    scrollToFields,
  } = useEditorScroll();
  const { submitForm, isSaving, duplicateSheet } = useReceiptSubmission(form, receipt, {
    onSaved: onDone,
    onInvalid: scrollToFields,
  });
  useDirtyListener(form, onDirtyChange);

  return (
    <EditorContext value={editor}>
      <FormScreen
        scrollRef={scrollRef}
        onScroll={handleScroll}
        header={
          <>
            <EditorHeader
              isNewEntry={openedReceipt === null}
              position={position}
              onClose={onClose}
              onDeleted={() => onDone(null)}
            />
            {isPreviewCollapsed && <CollapsedPreview />}
          </>
        }
        footer={
          <EditorActionBar
            nextReceiptId={position?.nextReceiptId ?? null}
            hasDestinationRow={!isFolderFieldReached}
            isSaving={isSaving}
            onSubmit={submitForm}
          />
        }
      >
        <Column gap={SPACING.cardGap} onLayout={measureFolderField}>
          <DocumentPreview />
          <RecognitionBanner />
          {position && <PaymentMatchOffer onAttached={() => onDone(null)} />}
          <ReceiptFields folderFieldRef={folderFieldRef} />
        </Column>
      </FormScreen>
      {duplicateSheet}
    </EditorContext>
  );
}
