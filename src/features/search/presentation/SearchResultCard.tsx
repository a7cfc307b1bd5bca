import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import { SelectableReceiptCard } from '@/features/receipt-list/presentation/selection/SelectableReceiptCard';
import type { ListSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { ReceiptAmount } from '@/features/receipts/presentation/ReceiptAmount';
import { ReceiptThumbnail } from '@/features/receipts/presentation/ReceiptThumbnail';
import { useOpenReceipt } from '@/features/receipts/presentation/useOpenReceipt';
import { useReceiptLabels } from '@/features/receipts/presentation/useReceiptLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { HighlightedText } from './HighlightedText';
import { findSnippet } from '../domain/findSnippet';
import type { SearchTerm } from '../domain/parseSearchQuery';
import type { SearchEntry } from '../domain/searchEntry';

interface SearchResultCardProps {
  entry: SearchEntry;
  terms: readonly SearchTerm[];
  selection: ListSelection;
}

export function SearchResultCard({ entry, terms, selection }: SearchResultCardProps): ReactElement {
  const { receipt } = entry;
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const openReceipt = useOpenReceipt();
  const labels = useReceiptLabels(receipt);
  const snippet = findSnippet(entry, terms);
  const lineCount = isStacked ? 2 : 1;

  return (
    <SelectableReceiptCard receipt={receipt} selection={selection} onOpen={openReceipt}>
      <Row gap={12}>
        {!isStacked && <ReceiptThumbnail receipt={receipt} size="small" />}
        <Column flex={1}>
          <HighlightedText
            text={labels.title}
            terms={terms}
            weight={500}
            numberOfLines={lineCount}
          />
          {isStacked && <ReceiptAmount receipt={receipt} />}
          <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {joinLabels(labels.date, labels.folder)}
          </AppText>
        </Column>
        {!isStacked && <ReceiptAmount receipt={receipt} />}
      </Row>
      {snippet && (
        <SnippetRow gap={10} isWrapping={isStacked}>
          <AppText
            variant="fieldLabel"
            weight={600}
            color="textSecondary"
            style={{ flexShrink: 0 }}
          >
            {translate(`search.sources.${snippet.source}`)}
          </AppText>
          <HighlightedText
            text={snippet.text}
            terms={terms}
            variant="caption"
            numberOfLines={lineCount}
          />
        </SnippetRow>
      )}
    </SelectableReceiptCard>
  );
}

const SnippetRow = styled(Row)`
  padding: 7px 10px;
  border-radius: ${RADIUS.small}px;
  background-color: ${selectColor('background')};
`;
