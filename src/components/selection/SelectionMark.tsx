import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { Icon } from '../icons/Icon';

const MARK_SIZE = 22;
const CHECKBOX_RADIUS = 7;

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** Only the drawing. The enclosing row or card is the control. */
export function SelectionMark({ kind, isChecked }: SelectionMarkProps): ReactElement {
  const isRadio = kind === 'radio';

  return (
    <Mark $isChecked={isChecked} $radius={isRadio ? RADIUS.full : CHECKBOX_RADIUS}>
      {isChecked && (isRadio ? <Dot /> : <Icon name="check-bold" size={14} color="onPrimary" />)}
    </Mark>
  );
}

const Mark = styled.View<{ $isChecked: boolean; $radius: number }>`
  width: ${MARK_SIZE}px;
  height: ${MARK_SIZE}px;
  align-items: center;
  justify-content: center;
  border: 1.5px solid
    ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primary' : 'borderStrong']};
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primary' : 'surface']};
`;

const Dot = styled.View`
  width: 8px;
  height: 8px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('onPrimary')};
`;
