import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { Touchable } from '../buttons/Touchable';
import { CARD_SHADOW_STYLE, CARD_SURFACE_CSS } from '../cards/cardStyles';
import { Outline } from '../cards/Outline';

interface OptionCardProps {
  /** The name for screen readers. */
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** A radio button in the form of a card. */
export function OptionCard({
  label,
  isSelected,
  onSelect,
  children,
}: OptionCardProps): ReactElement {
  function selectOption(): void {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Surface
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectOption}
      style={CARD_SHADOW_STYLE}
    >
      {children}
      {isSelected && <Outline $color="primary" $radius={RADIUS.card} />}
    </Surface>
  );
}

const Surface = styled(Touchable)`
  ${CARD_SURFACE_CSS}
  flex-grow: 1;
  padding: 10px 12px;
`;
