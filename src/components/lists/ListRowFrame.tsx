import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

const FIRST_ROW_STYLE: ViewStyle = {
  borderTopWidth: 1,
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
};
const LAST_ROW_STYLE: ViewStyle = {
  borderBottomWidth: 1,
  borderBottomLeftRadius: RADIUS.card,
  borderBottomRightRadius: RADIUS.card,
};
/** Extends under the next row, because rounded row positions can leave a gap. */
const OVERLAP_STYLE: ViewStyle = { paddingBottom: 1, marginBottom: -1 };
const CLIPPED_DIVIDER_STYLE: ViewStyle = { marginBottom: -1 };

interface ListRowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a `ListGroup`, for virtualized lists. */
export function ListRowFrame({ isFirst, isLast, children }: ListRowFrameProps): ReactElement {
  return (
    <Frame style={[isFirst && FIRST_ROW_STYLE, isLast ? LAST_ROW_STYLE : OVERLAP_STYLE]}>
      <View style={isLast && CLIPPED_DIVIDER_STYLE}>{children}</View>
    </Frame>
  );
}

const Frame = styled.View`
  border-color: ${selectColor('border')};
  border-right-width: 1px;
  border-left-width: 1px;
  background-color: ${selectColor('surface')};
  overflow: hidden;
`;
