import type { ReactElement, ReactNode } from 'react';

import { SIZES } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { Row } from '../layout/Row';

export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  const { screenMargin } = useLayout();

  return (
    <Row
      gap={8}
      style={{ minHeight: SIZES.header, paddingHorizontal: screenMargin, paddingVertical: 4 }}
    >
      {children}
    </Row>
  );
}
