import styled from 'styled-components/native';

import type { ColorName } from '@/infrastructure/theme/colors';

/** A 2-point border over the parent's 1-point border. It does not move the parent's content. */
export const Outline = styled.View<{ $color: ColorName; $radius: number }>`
  position: absolute;
  top: -1px;
  right: -1px;
  bottom: -1px;
  left: -1px;
  border: 2px solid ${({ theme, $color }) => theme.colors[$color]};
  border-radius: ${({ $radius }) => $radius}px;
  pointer-events: none;
`;
