import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ScreenNoticeContext } from '@/components/screen/ScreenNotice';
import { ReceiptEditor } from '@/features/receipt-editor/presentation/ReceiptEditor';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';
import { SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { PaneWidthContext, useLayout } from '@/infrastructure/theme/useLayout';

import { InboxList } from './InboxList';
import { useEditorPane } from './useEditorPane';
import { useInboxItems } from './useInboxItems';

export function InboxScreen(): ReactElement {
  const { isWide } = useLayout();
  const openReceipt = useOpenReceipt();
  const items = useInboxItems();
  const { receiptId, setReceiptId, setIsDirty, requestReceipt, discardSheet } = useEditorPane(
    items.map((item) => item.receipt.id),
  );
  const hasEditor = receiptId !== null;

  return (
    <Row flex={1} align="stretch">
      {(isWide || !hasEditor) && (
        <Column style={hasEditor ? { width: SIZES.listPaneWidth } : { flex: 1 }}>
          <PaneWidthContext value={hasEditor ? SIZES.listPaneWidth : null}>
            <InboxList
              items={items}
              activeReceiptId={receiptId}
              onOpen={isWide ? requestReceipt : openReceipt}
            />
          </PaneWidthContext>
        </Column>
      )}
      {hasEditor && (
        <EditorColumn>
          {/* The list already shows the app-wide notices. */}
          <ScreenNoticeContext value={null}>
            <ReceiptEditor
              receiptId={receiptId}
              onDirtyChange={setIsDirty}
              onDone={(nextReceiptId) => setReceiptId(nextReceiptId ?? receiptId)}
            />
          </ScreenNoticeContext>
        </EditorColumn>
      )}
      {discardSheet}
    </Row>
  );
}

const EditorColumn = styled.View`
  flex: 1;
  border-left-width: 1px;
  border-left-color: ${selectColor('border')};
`;
