import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { CARD_SHADOW_STYLE, CARD_SURFACE_CSS } from '@/components/cards/cardStyles';
import { Outline } from '@/components/cards/Outline';
import { Column } from '@/components/layout/Column';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';

import { useSelectablePressProps, type SelectableReceiptProps } from './useSelectablePressProps';

interface SelectableReceiptCardProps extends SelectableReceiptProps {
  /** Marks the receipt that a split view shows. */
  isActive?: boolean;
  children: ReactNode;
}

export function SelectableReceiptCard({
  isActive = false,
  children,
  ...selectableProps
}: SelectableReceiptCardProps): ReactElement {
  const { receipt, selection } = selectableProps;
  const pressProps = useSelectablePressProps(selectableProps);
  const isSelected = selection.isSelected(receipt);

  return (
    <Surface {...pressProps} style={CARD_SHADOW_STYLE} $isSelected={isSelected}>
      {selection.isSelecting && <SelectionMark kind="checkbox" isChecked={isSelected} />}
      <Column flex={1} gap={8}>
        {children}
      </Column>
      {isActive && !selection.isSelecting && <Outline $color="accentText" $radius={RADIUS.card} />}
    </Surface>
  );
}

const Surface = styled(Touchable)<{ $isSelected: boolean }>`
  ${CARD_SURFACE_CSS}
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.rowGap}px;
  padding: ${SPACING.rowGap}px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accentTint' : 'surface']};
`;
