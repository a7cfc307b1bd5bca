import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { AmountText } from '@/components/text/AmountText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { VatRatesProps } from './VatRateTable';

export function VatRateList({ section, onOpenRow }: VatRatesProps): ReactElement {
  const { formatMoney } = useLocalizer();
  const { lines, totalLine, columnTitles, currency } = section;

  return (
    <ListGroup>
      {[...lines, totalLine].map((row) => (
        <ListRow
          key={row.label}
          title={row.label}
          subtitle={[
            `${columnTitles.net} ${formatMoney(row.netAmount, currency)}`,
            `${columnTitles.gross} ${formatMoney(row.grossAmount, currency)}`,
          ].join('\n')}
          trailing={<AmountText>{formatMoney(row.vatAmount, currency)}</AmountText>}
          onPress={() => onOpenRow(row)}
        />
      ))}
    </ListGroup>
  );
}
