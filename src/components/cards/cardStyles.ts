import { css } from 'styled-components/native';

import { RADIUS, SHADOWS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

export const CARD_SHADOW_STYLE = { boxShadow: SHADOWS.card };

export const CARD_SURFACE_CSS = css`
  border: 1px solid ${selectColor('border')};
  border-radius: ${RADIUS.card}px;
  background-color: ${selectColor('surface')};
`;
