import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { AmountText } from '@/components/text/AmountText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { Tone } from '@/infrastructure/theme/colors';
import { useIsNarrow } from '@/infrastructure/theme/useIsNarrow';

import type { SummaryLine } from '../../domain/report/summaryReport';
import { useLinePressHandler } from '../useLinePressHandler';

export function AmountRow({ line, tone }: { line: SummaryLine; tone: Tone }): ReactElement {
  const { formatMoney } = useLocalizer();
  const isNarrow = useIsNarrow();
  const getPressHandler = useLinePressHandler();

  return (
    <ListRow
      accessible
      icon={isNarrow ? undefined : line.icon}
      tone={tone}
      title={line.label.text}
      subtitle={[line.label.nativeText, line.detail].filter(Boolean).join('\n')}
      trailing={<AmountText>{formatMoney(line.amount, line.currency)}</AmountText>}
      onPress={getPressHandler(line)}
    />
  );
}
