import { Children, type ReactElement, type ReactNode } from 'react';

import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { Column } from './Column';

/** Gives each child the same width, and stacks the children at a large font scale. */
export function EqualColumns({ children }: { children: ReactNode }): ReactElement {
  const { isStacked } = useLayout();

  return (
    <Column gap={SPACING.cardGap} style={{ flexDirection: isStacked ? 'column' : 'row' }}>
      {Children.map(
        children,
        (child) => child && <Column flex={isStacked ? undefined : 1}>{child}</Column>,
      )}
    </Column>
  );
}
