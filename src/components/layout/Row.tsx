import type { ReactElement } from 'react';

import { Column, type FlexContainerProps } from './Column';

interface RowProps extends FlexContainerProps {
  isWrapping?: boolean;
}

export function Row({ isWrapping = false, style, ...containerProps }: RowProps): ReactElement {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...containerProps}
    />
  );
}
