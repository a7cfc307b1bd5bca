import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { ListRowFrame } from '@/components/lists/ListRowFrame';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { ReceiptRow, type ReceiptRowProps } from '@/features/receipts/presentation/ReceiptRow';

import { useSelectablePressProps, type SelectableReceiptProps } from './useSelectablePressProps';

interface SelectableReceiptRowProps
  extends SelectableReceiptProps, Pick<ReceiptRowProps, 'detail' | 'countedAmount' | 'badge'> {
  isFirst: boolean;
  isLast: boolean;
}

export function SelectableReceiptRow({
  receipt,
  selection,
  onOpen,
  isFirst,
  isLast,
  detail,
  countedAmount,
  badge,
}: SelectableReceiptRowProps): ReactElement {
  const pressProps = useSelectablePressProps({ receipt, selection, onOpen });
  const isSelected = selection.isSelected(receipt);
  const checkbox = (
    <IconSlot>
      <SelectionMark kind="checkbox" isChecked={isSelected} />
    </IconSlot>
  );

  return (
    <ListRowFrame isFirst={isFirst} isLast={isLast}>
      <Background $isSelected={isSelected}>
        <ReceiptRow
          receipt={receipt}
          detail={detail}
          countedAmount={countedAmount}
          badge={badge}
          {...(selection.isSelecting && { icon: undefined, leading: checkbox })}
          {...pressProps}
        />
      </Background>
    </ListRowFrame>
  );
}

/** As wide as the icon that the checkbox replaces, so that the text does not move. */
const IconSlot = styled.View`
  width: 40px;
  align-items: center;
`;

const Background = styled.View<{ $isSelected: boolean }>`
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accentTint' : 'transparent']};
`;
