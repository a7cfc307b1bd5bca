import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/lists/ListRow';

import { ProBadge } from './ProBadge';
import { useProGate } from './useProGate';

export function ProRow({
  onPress,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactElement {
  const { isProOwned, runProAction } = useProGate();

  return (
    <ListRow
      {...rowProps}
      tone={isProOwned ? 'accent' : 'neutral'}
      accessory={<ProBadge />}
      hasChevron={isProOwned}
      onPress={() => runProAction(onPress)}
    />
  );
}
