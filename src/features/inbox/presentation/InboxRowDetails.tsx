import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import type { Receipt } from '@/core/records/receipt';
import { ReceiptAmount } from '@/features/receipts/presentation/ReceiptAmount';
import { ReceiptBadge } from '@/features/receipts/presentation/ReceiptBadge';
import { useReceiptLabels } from '@/features/receipts/presentation/useReceiptLabels';
import type { Translate } from '@/infrastructure/localization/createLocalizer';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { InboxItem } from '../domain/listInboxItems';

function formatSource({ source, fileType }: Receipt, translate: Translate): string {
  const sourceLabel = translate(`inbox.sources.${source}`);
  const isReceivedPdf = fileType === 'pdf' && (source === 'import' || source === 'share');
  return isReceivedPdf ? translate('inbox.pdfSource', { source: sourceLabel }) : sourceLabel;
}

export function InboxRowDetails({
  item: { receipt, isDuplicate },
}: {
  item: InboxItem;
}): ReactElement {
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const labels = useReceiptLabels(receipt);
  const lineCount = isStacked ? undefined : 1;

  const title = (
    <AppText weight={500} numberOfLines={lineCount}>
      {labels.title}
    </AppText>
  );
  const subtitle = (
    <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
      {joinLabels(receipt.date && labels.date, formatSource(receipt, translate))}
    </AppText>
  );
  const amount = <ReceiptAmount receipt={receipt} />;
  const badge = <ReceiptBadge receipt={receipt} isDuplicate={isDuplicate} />;

  if (isStacked) {
    return (
      <Column gap={2} align="flex-start">
        {title}
        {amount}
        {subtitle}
        {badge}
      </Column>
    );
  }
  return (
    <Column>
      <Row gap={8}>
        <Column flex={1}>{title}</Column>
        {amount}
      </Row>
      <Row justify="space-between" isWrapping style={{ columnGap: 8, rowGap: 4 }}>
        {subtitle}
        {badge}
      </Row>
    </Column>
  );
}
