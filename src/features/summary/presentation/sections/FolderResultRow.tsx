import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { SignedAmount } from '@/components/text/SignedAmount';
import { useIsNarrow } from '@/infrastructure/theme/useIsNarrow';

import type { FolderLine } from '../../domain/report/summaryReport';
import { useLinePressHandler } from '../useLinePressHandler';

export function FolderResultRow({ line }: { line: FolderLine }): ReactElement {
  const isNarrow = useIsNarrow();
  const getPressHandler = useLinePressHandler();

  return (
    <ListRow
      isTruncated
      icon={isNarrow ? undefined : line.icon}
      tone={line.area}
      title={line.label.text}
      subtitle={line.detail}
      trailing={<SignedAmount amount={line.amount} currency={line.currency} />}
      onPress={getPressHandler(line)}
    />
  );
}
