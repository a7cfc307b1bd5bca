import styled from 'styled-components/native';

import { selectColor } from '@/infrastructure/theme/selectColor';

/** The line at the bottom of a row. `ListGroup` and `ListRowFrame` clip the last one. */
export const RowDivider = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  height: 1px;
  background-color: ${selectColor('border')};
`;
