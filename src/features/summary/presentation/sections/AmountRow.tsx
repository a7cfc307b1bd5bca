import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { AmountText } from '@/components/text/AmountText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { SummaryLine } from '../../domain/report/summaryReport';
import { useLinePressHandler } from '../useLinePressHandler';

export function AmountRow({ line }: { line: SummaryLine }): ReactElement {
  const { formatMoney } = useLocalizer();
  const getPressHandler = useLinePressHandler();

  return (
    <ListRow
      accessible
      icon={line.icon}
      title={line.label.text}
      subtitle={[line.label.nativeText, line.detail].filter(Boolean).join('\n')}
      trailing={<AmountText>{formatMoney(line.amount, line.currency)}</AmountText>}
      onPress={getPressHandler(line)}
    />
  );
}
