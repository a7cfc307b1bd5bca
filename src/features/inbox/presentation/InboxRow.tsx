import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Chip } from '@/components/selection/Chip';
import type { Receipt } from '@/core/records/receipt';
import { SelectableReceiptCard } from '@/features/receipt-list/presentation/selection/SelectableReceiptCard';
import type { ListSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import {
  ReceiptThumbnail,
  THUMBNAIL_SIZES,
} from '@/features/receipts/presentation/ReceiptThumbnail';
import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { InboxRowDetails } from './InboxRowDetails';
import { useQuickAction } from './useQuickAction';
import type { InboxItem } from '../domain/listInboxItems';

const CHIP_HEIGHT = 32;
const CARD_INSET = SPACING.rowGap + 1;
const TEXT_INSET = CARD_INSET + THUMBNAIL_SIZES.large.width + SPACING.rowGap;

interface InboxRowProps {
  item: InboxItem;
  selection: ListSelection;
  isActive: boolean;
  onOpen: (receipt: Receipt) => void;
  onFile: (item: InboxItem) => void;
}

export function InboxRow({ item, onFile, ...cardProps }: InboxRowProps): ReactElement {
  const { isStacked } = useLayout();
  const quickAction = useQuickAction(
    item,
    () => onFile(item),
    () => cardProps.onOpen(item.receipt),
  );
  const { isSelecting } = cardProps.selection;
  const hasChip = quickAction !== null && !isSelecting;
  const thumbnailSize = isSelecting ? 'medium' : 'large';
  // At a large font scale, the chip is taller and can have two lines.
  const [chipHeight, setChipHeight] = useState(CHIP_HEIGHT);

  return (
    <View>
      <SelectableReceiptCard receipt={item.receipt} {...cardProps}>
        <Row gap={SPACING.rowGap}>
          {!isStacked && <ReceiptThumbnail receipt={item.receipt} size={thumbnailSize} />}
          <Column flex={1} gap={8}>
            <InboxRowDetails item={item} />
            {hasChip && <View style={{ height: chipHeight }} />}
          </Column>
        </Row>
      </SelectableReceiptCard>
      {hasChip && (
        <ChipOverlay
          style={{ left: isStacked ? CARD_INSET : TEXT_INSET }}
          onLayout={(event) => setChipHeight(Math.round(event.nativeEvent.layout.height))}
        >
          <Chip {...quickAction} />
        </ChipOverlay>
      )}
    </View>
  );
}

/** The chip lies above the card, because screen readers cannot reach a button inside a button. */
const ChipOverlay = styled.View`
  position: absolute;
  right: ${CARD_INSET}px;
  bottom: ${CARD_INSET}px;
  justify-content: center;
  pointer-events: box-none;
`;
