import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { ActionButton } from '@/components/buttons/ActionButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Row } from '@/components/layout/Row';
import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { AppText } from '@/components/text/AppText';
import type { Receipt } from '@/core/records/receipt';
import { useCapture } from '@/features/capture/presentation/useCapture';
import { CardSeparator } from '@/features/receipt-list/presentation/CardSeparator';
import { SelectableListScreen } from '@/features/receipt-list/presentation/selection/SelectableListScreen';
import { SelectButton } from '@/features/receipt-list/presentation/selection/SelectButton';
import { useReceiptSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { InboxRow } from './InboxRow';
import { useQuickFiling } from './useQuickFiling';
import type { InboxItem } from '../domain/listInboxItems';

interface InboxListProps {
  items: readonly InboxItem[];
  /** The receipt in the editor beside the list. */
  activeReceiptId: string | null;
  onOpen: (receipt: Receipt) => void;
}

export function InboxList({ items, activeReceiptId, onOpen }: InboxListProps): ReactElement {
  const { translate } = useLocalizer();
  const { scanReceipt } = useCapture();
  const { fileItem, filingSheets } = useQuickFiling();
  const selection = useReceiptSelection(items.map((item) => item.receipt));
  const [firstItem] = items;

  const summaryRow = firstItem && (
    <SummaryRow gap={12} justify="space-between" isWrapping>
      <AppText variant="label" weight={400} color="textSecondary">
        {translate('inbox.summary', { count: items.length })}
      </AppText>
      {activeReceiptId === null && (
        <LinkButton
          isInline
          variant="label"
          label={translate('inbox.reviewAll')}
          onPress={() => onOpen(firstItem.receipt)}
        />
      )}
    </SummaryRow>
  );
  const emptyState = (
    <EmptyState
      illustration="inbox"
      title={translate('inbox.empty.title')}
      message={translate('inbox.empty.message')}
    >
      <ActionButton
        variant="secondary"
        icon="line-scan"
        label={translate('receipts.scanReceipt')}
        onPress={scanReceipt}
      />
    </EmptyState>
  );

  return (
    <>
      <SelectableListScreen
        selection={selection}
        isFullWidth={items.length === 0}
        header={
          <LargeScreenHeader
            title={translate('navigation.tabs.Inbox')}
            actions={<SelectButton selection={selection} />}
          />
        }
        data={items}
        keyExtractor={(item) => item.receipt.id}
        ListHeaderComponent={selection.isSelecting ? null : summaryRow}
        ItemSeparatorComponent={CardSeparator}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <InboxRow
            item={item}
            selection={selection}
            onFile={fileItem}
            isActive={item.receipt.id === activeReceiptId}
            onOpen={onOpen}
          />
        )}
      />
      {filingSheets}
    </>
  );
}

const SummaryRow = styled(Row)`
  padding: 4px 0 14px;
`;
