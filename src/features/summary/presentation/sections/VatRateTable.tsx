import type { ReactElement } from 'react';
import styled, { css } from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { ListGroup } from '@/components/lists/ListGroup';
import { RowDivider } from '@/components/lists/RowDivider';
import { AmountText } from '@/components/text/AmountText';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SIZES, SPACING } from '@/infrastructure/theme/metrics';

import type { VatRateSection, VatRow } from '../../domain/report/summaryReport';

const AMOUNT_COLUMNS = ['net', 'vat', 'gross'] as const;
const RATE_CELL_STYLE = { width: 50 };
const AMOUNT_CELL_STYLES = { net: { flex: 10 }, vat: { flex: 10 }, gross: { flex: 11 } };

export interface VatRatesProps {
  section: VatRateSection;
  onOpenRow: (row: VatRow) => void;
}

function TableRow({ row, section, onOpenRow }: VatRatesProps & { row: VatRow }): ReactElement {
  const { formatMoney } = useLocalizer();
  const isTotal = row === section.totalLine;
  const textProps = { variant: 'caption', weight: isTotal ? 600 : 400 } as const;
  const cells = AMOUNT_COLUMNS.map((column) => ({
    column,
    title: section.columnTitles[column],
    text: formatMoney(row[`${column}Amount`], section.currency),
  }));

  return (
    <BodyRow
      aria-label={[row.label, ...cells.map(({ title, text }) => `${title} ${text}`)].join(', ')}
      onPress={() => onOpenRow(row)}
      $isTotal={isTotal}
    >
      <AppText {...textProps} style={RATE_CELL_STYLE}>
        {row.label}
      </AppText>
      {cells.map(({ column, text }) => (
        <AmountText
          key={column}
          {...textProps}
          isTabular
          align="right"
          style={AMOUNT_CELL_STYLES[column]}
        >
          {text}
        </AmountText>
      ))}
    </BodyRow>
  );
}

export function VatRateTable({ section, onOpenRow }: VatRatesProps): ReactElement {
  const titleProps = { variant: 'fieldLabel', weight: 500, color: 'textSecondary' } as const;

  return (
    <ListGroup>
      <TitleRow>
        <AppText {...titleProps} style={RATE_CELL_STYLE}>
          {section.columnTitles.rate}
        </AppText>
        {AMOUNT_COLUMNS.map((column) => (
          <AppText key={column} {...titleProps} align="right" style={AMOUNT_CELL_STYLES[column]}>
            {section.columnTitles[column]}
          </AppText>
        ))}
        <RowDivider />
      </TitleRow>
      {[...section.lines, section.totalLine].map((row) => (
        <TableRow key={row.label} row={row} section={section} onOpenRow={onOpenRow} />
      ))}
    </ListGroup>
  );
}

const ROW_CSS = css`
  flex-direction: row;
  align-items: center;
  padding: 8px ${SPACING.rowPadding}px;
`;

const TitleRow = styled.View`
  ${ROW_CSS}
`;

const BodyRow = styled(Touchable)<{ $isTotal: boolean }>`
  ${ROW_CSS}
  min-height: ${SIZES.touchTarget}px;
  background-color: ${({ theme, $isTotal }) => theme.colors[$isTotal ? 'surfaceMuted' : 'transparent']};
`;
