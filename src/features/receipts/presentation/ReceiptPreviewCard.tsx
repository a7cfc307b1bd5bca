import type { ReactElement } from 'react';

import { Card } from '@/components/cards/Card';
import type { Receipt } from '@/core/records/receipt';

import { ReceiptRow } from './ReceiptRow';
import { ReceiptThumbnail } from './ReceiptThumbnail';

/** Identifies the receipt that a sheet asks about. */
export function ReceiptPreviewCard({ receipt }: { receipt: Receipt }): ReactElement {
  return (
    <Card padding={0} style={{ paddingTop: 10, paddingBottom: 10 }}>
      <ReceiptRow
        receipt={receipt}
        icon={undefined}
        leading={<ReceiptThumbnail receipt={receipt} size="medium" />}
        hasDivider={false}
      />
    </Card>
  );
}
