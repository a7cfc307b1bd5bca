import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { FieldButton } from '@/components/forms/FieldButton';
import { Row } from '@/components/layout/Row';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { LineAmountInput } from './LineAmountInput';
import { VatRateButton } from './VatRateButton';
import type { VatLineValues } from '../../domain/receiptFormValues';
import { changeVatRate } from '../../domain/vatLineEdits';
import { useAmountCodec } from '../form/useAmountCodec';
import { useTaxName } from '../form/useTaxName';

interface VatLineRowProps {
  line: VatLineValues;
  hasDivider: boolean;
  onVisit: () => void;
  onChange: (line: VatLineValues) => void;
  onRemove: () => void;
}

export function VatLineRow({
  line,
  hasDivider,
  onVisit,
  onChange,
  onRemove,
}: VatLineRowProps): ReactElement {
  const { translate, formatPercent } = useLocalizer();
  const amountCodec = useAmountCodec();
  const taxLabel = translate(`tax.taxNames.${useTaxName()}.name`);
  const lineName = line.vatRate === null ? taxLabel : `${taxLabel} ${formatPercent(line.vatRate)}`;
  const inputProps = { line, onChange, onFocus: onVisit };

  return (
    <Container gap={8} $hasDivider={hasDivider}>
      <Row flex={1} isWrapping style={{ columnGap: 8 }}>
        <VatRateButton
          vatRate={line.vatRate}
          onChange={(vatRate) => onChange(changeVatRate(line, vatRate, amountCodec))}
        />
        <LineAmountInput
          {...inputProps}
          name="grossAmount"
          label={translate('editor.vat.grossAmount', { line: lineName })}
        />
        <LineAmountInput {...inputProps} name="vatAmount" label={lineName} />
      </Row>
      <FieldButton
        icon="minus-circle-outline"
        label={translate('editor.vat.remove', { line: lineName })}
        onPress={onRemove}
      />
    </Container>
  );
}

const Container = styled(Row)<{ $hasDivider: boolean }>`
  border-top-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${selectColor('border')};
`;
