import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import { FolderOptionsSheet } from '@/features/folders/presentation/FolderOptionsSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { MoveTargetDetails } from './MoveTargetDetails';
import { useReceiptMove } from './useReceiptMove';
import { listMoveAreas } from '../../domain/listMoveAreas';
import { useTotalLabel } from '../useTotalLabel';

interface MoveSheetProps extends SheetVisibilityProps {
  receipts: readonly Receipt[];
  /** Called after `onClose`. */
  onMoved?: () => void;
}

export function MoveSheet({ isVisible, receipts, onClose, onMoved }: MoveSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const totalLabel = useTotalLabel(receipts);
  const [target, setTarget] = useState<{ folder: Folder; category: string | null } | null>(null);
  if (!isVisible && target) setTarget(null);

  const { requestMove, isMoving, duplicateSheets } = useReceiptMove({
    onDuplicatesFound: onClose,
    onMoved: () => {
      onClose();
      onMoved?.();
    },
  });

  function selectFolder(folder: Folder): void {
    setTarget({ folder, category: folder.area === target?.folder.area ? target.category : null });
  }

  function submitMove(): void {
    if (!target) return;
    const receiptIds = receipts.map(({ id }) => id);
    requestMove({ receiptIds, folderId: target.folder.id, category: target.category });
  }

  const footer = (
    <>
      {target && (
        <MoveTargetDetails
          {...target}
          onCategoryChange={(category) => setTarget({ ...target, category })}
        />
      )}
      <ActionButton
        label={translate('receiptList.move.confirm', { count: receipts.length })}
        isDisabled={!target}
        isLoading={isMoving}
        onPress={submitMove}
      />
    </>
  );

  return (
    <>
      <FolderOptionsSheet
        isVisible={isVisible}
        onClose={onClose}
        title={translate('receiptList.move.title')}
        subtitle={totalLabel}
        areas={listMoveAreas(receipts)}
        value={target?.folder.id ?? null}
        onSelect={selectFolder}
        footer={footer}
      />
      {duplicateSheets}
    </>
  );
}
