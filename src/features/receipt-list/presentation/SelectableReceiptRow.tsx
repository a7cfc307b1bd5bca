import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { ListRowFrame } from '@/components/lists/ListRowFrame';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { ReceiptRow, type ReceiptRowProps } from '@/features/receipts/presentation/ReceiptRow';

import { getSelectablePressProps, type SelectableReceiptProps } from './getSelectablePressProps';

interface SelectableReceiptRowProps extends SelectableReceiptProps, ReceiptRowProps {
  isFirst: boolean;
  isLast: boolean;
}

export function SelectableReceiptRow({
  receipt,
  selection,
  onOpen,
  isFirst,
  isLast,
  ...rowProps
}: SelectableReceiptRowProps): ReactElement {
  const isSelected = selection.isSelected(receipt);

  return (
    <ListRowFrame isFirst={isFirst} isLast={isLast}>
      <Background $isSelected={isSelected}>
        <ReceiptRow
          receipt={receipt}
          leading={
            selection.isSelecting && <SelectionMark kind="checkbox" isChecked={isSelected} />
          }
          {...getSelectablePressProps({ receipt, selection, onOpen })}
          {...rowProps}
        />
      </Background>
    </ListRowFrame>
  );
}

const Background = styled.View<{ $isSelected: boolean }>`
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accentTint' : 'transparent']};
`;
