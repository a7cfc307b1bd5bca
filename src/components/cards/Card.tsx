import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { SPACING, type Spacing } from '@/infrastructure/theme/metrics';

import { CARD_SHADOW_STYLE, CARD_SURFACE_CSS } from './cardStyles';
import { Column, type FlexContainerProps } from '../layout/Column';

interface CardProps extends FlexContainerProps {
  padding?: Spacing;
}

export function Card({
  padding = SPACING.cardPadding,
  style,
  ...containerProps
}: CardProps): ReactElement {
  return <Surface style={[CARD_SHADOW_STYLE, { padding }, style]} {...containerProps} />;
}

const Surface = styled(Column)`
  ${CARD_SURFACE_CSS}
`;
