import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { AppText } from '@/components/text/AppText';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import { FolderOptionsSheet } from '@/features/folders/presentation/FolderOptionsSheet';
import { CategoryField } from '@/features/tax/presentation/CategoryField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useReceiptMove } from './useReceiptMove';
import { useTotalLabel } from './useTotalLabel';
import { listMoveAreas } from '../domain/listMoveAreas';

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
  const count = receipts.length;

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
        <>
          <CategoryField
            area={target.folder.area}
            direction={target.folder.defaultDirection ?? 'expense'}
            value={target.category}
            emptyLabel={translate('receiptList.move.keepCategory')}
            onChange={(category) => setTarget({ ...target, category })}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {translate('receiptList.move.resultingArea', {
              count,
              area: translate(`common.areas.${target.folder.area}`),
            })}
          </AppText>
        </>
      )}
      <ActionButton
        label={translate('receiptList.move.confirm', { count })}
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
