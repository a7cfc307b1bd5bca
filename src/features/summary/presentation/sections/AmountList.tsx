import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { AmountText } from '@/components/text/AmountText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { Tone } from '@/infrastructure/theme/colors';
import { useIsNarrow } from '@/infrastructure/theme/useIsNarrow';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { SummaryLine } from '../../domain/report/summaryReport';
import { useLinePressHandler } from '../useLinePressHandler';

/** On a phone, a longer amount takes the icons' space, so that long tax terms do not break. */
const MAX_SHORT_AMOUNT_LENGTH = 13;

interface AmountListProps {
  lines: readonly SummaryLine[];
  tone: Tone;
}

export function AmountList({ lines, tone }: AmountListProps): ReactElement {
  const { formatMoney } = useLocalizer();
  const { isTablet } = useLayout();
  const isNarrow = useIsNarrow();
  const getPressHandler = useLinePressHandler();
  const hasLongAmount = lines.some(
    ({ amount, currency }) => formatMoney(amount, currency).length > MAX_SHORT_AMOUNT_LENGTH,
  );
  const hasIcons = isTablet || (!isNarrow && !hasLongAmount);

  return (
    <ListGroup>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          accessible
          icon={hasIcons ? line.icon : undefined}
          tone={tone}
          title={line.label.text}
          subtitle={[line.label.nativeText, line.detail].filter(Boolean).join('\n')}
          trailing={<AmountText>{formatMoney(line.amount, line.currency)}</AmountText>}
          onPress={getPressHandler(line)}
        />
      ))}
    </ListGroup>
  );
}
