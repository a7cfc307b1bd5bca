import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '../buttons/IconButton';
import { Column } from '../layout/Column';

/** An icon button for a field's `trailing` slot. Its touch target overlaps the field's padding. */
export function FieldButton(buttonProps: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <Column style={{ marginLeft: -8, marginRight: -10 }}>
      <IconButton variant="plain" color="textSecondary" {...buttonProps} />
    </Column>
  );
}
