import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ActionBar } from '@/components/screen/ActionBar';
import { ListScreen } from '@/components/screen/ListScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import type { Receipt } from '@/core/records/receipt';
import { listDeletedReceipts, TRASH_RETENTION_DAYS } from '@/features/receipts/domain/trash';
import { ReceiptPreviewCard } from '@/features/receipts/presentation/ReceiptPreviewCard';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';
import { SPACING } from '@/infrastructure/theme/metrics';

import { RemainingDaysLabel } from './RemainingDaysLabel';
import { useTrashActions } from './useTrashActions';
import { SelectableReceiptRow } from '../selection/SelectableReceiptRow';
import { SelectButton } from '../selection/SelectButton';
import { SelectionHeader } from '../selection/SelectionHeader';
import { useReceiptSelection } from '../selection/useReceiptSelection';

export function RecentlyDeletedScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const receipts = listDeletedReceipts(useRecords(useServices().database.receipts));
  const selection = useReceiptSelection(receipts);
  const [openedReceipt, setOpenedReceipt] = useState<Receipt | null>(null);
  const { restoreAction, purgeAction, purgeSheet } = useTrashActions(
    openedReceipt ? [openedReceipt] : selection.selectedReceipts,
    () => {
      setOpenedReceipt(null);
      selection.endSelection();
    },
  );
  const title = translate('receiptList.trash.title');
  const message = translate('receiptList.trash.retention', { dayCount: TRASH_RETENTION_DAYS });

  const header = (
    <ScreenHeader
      title={title}
      onBack={navigation.goBack}
      actions={<SelectButton selection={selection} isCompact />}
    />
  );
  const actionBar = (
    <ActionBar>
      <ActionButton {...purgeAction} />
      <ActionButton {...restoreAction} />
    </ActionBar>
  );

  return (
    <>
      <ListScreen
        header={selection.isSelecting ? <SelectionHeader selection={selection} /> : header}
        footer={selection.isSelecting && actionBar}
        data={receipts}
        keyExtractor={(receipt) => receipt.id}
        ListHeaderComponent={<Banner message={message} />}
        ListHeaderComponentStyle={{ paddingBottom: SPACING.rowGap }}
        emptyState={
          <EmptyState
            illustration="inbox"
            title={translate('receiptList.trash.emptyTitle')}
            message={message}
          />
        }
        renderItem={({ item: receipt, index }) => (
          <SelectableReceiptRow
            receipt={receipt}
            selection={selection}
            onOpen={setOpenedReceipt}
            isFirst={index === 0}
            isLast={index === receipts.length - 1}
            badge={<RemainingDaysLabel receipt={receipt} />}
          />
        )}
      />
      <ModalSheet
        isVisible={openedReceipt !== null}
        onClose={() => setOpenedReceipt(null)}
        title={translate('receiptList.trash.deletedReceipt')}
        footer={
          <>
            <ActionButton {...restoreAction} icon="restore" />
            <ActionButton {...purgeAction} icon="delete-forever-outline" />
          </>
        }
      >
        {openedReceipt && <ReceiptPreviewCard receipt={openedReceipt} />}
      </ModalSheet>
      {purgeSheet}
    </>
  );
}
