import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import type { Receipt } from '@/core/records/receipt';
import { listRecentlyAddedReceipts } from '@/features/receipts/domain/receiptLists';
import { ReceiptRow } from '@/features/receipts/presentation/ReceiptRow';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function RecentReceipts({ receipts }: { receipts: readonly Receipt[] }): ReactElement {
  const { translate } = useLocalizer();
  const openReceipt = useOpenReceipt();

  return (
    <>
      <SectionHeader variant="heading" title={translate('dashboard.recentlyAdded')} />
      <ListGroup>
        {listRecentlyAddedReceipts(receipts).map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} onPress={() => openReceipt(receipt)} />
        ))}
      </ListGroup>
    </>
  );
}
