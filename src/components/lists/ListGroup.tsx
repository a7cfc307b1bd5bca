import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';

import { Card } from '../cards/Card';

export function ListGroup({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card padding={0} {...viewProps}>
      <ClipBounds>
        <Rows>{children}</Rows>
      </ClipBounds>
    </Card>
  );
}

const ClipBounds = styled.View`
  border-radius: ${RADIUS.card - 1}px;
  overflow: hidden;
`;

/** The negative margin moves the last row's divider outside the clip bounds. */
const Rows = styled.View`
  margin-bottom: -1px;
`;
