import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Row';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { AppText } from '@/components/text/AppText';
import type { DecimalString } from '@/core/money';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { CustomRateForm } from './CustomRateForm';
import { useVatRates } from './useVatRates';

interface VatRateButtonProps {
  vatRate: DecimalString | null;
  onChange: (vatRate: DecimalString | null) => void;
}

export function VatRateButton({ vatRate, onChange }: VatRateButtonProps): ReactElement {
  const { translate, formatPercent } = useLocalizer();
  const rates = [...new Set([...useVatRates(), vatRate, null])];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = translate('editor.vat.rate');

  function formatRate(rate: DecimalString | null): string {
    return rate === null ? translate('editor.vat.noRate') : formatPercent(rate);
  }

  function selectCustomRate(rate: DecimalString): void {
    setIsSheetVisible(false);
    onChange(rate);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}, ${formatRate(vatRate)}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <Pill gap={2} justify="space-between">
          <AppText variant="label" weight={600}>
            {formatRate(vatRate)}
          </AppText>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Pill>
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={rates.map((rate) => ({
          value: rate,
          label: formatRate(rate),
          subtitle: rate === null ? translate('editor.vat.noRateHint') : undefined,
        }))}
        value={vatRate}
        footer={<CustomRateForm onSubmit={selectCustomRate} />}
        onClose={() => setIsSheetVisible(false)}
        onSelect={onChange}
      />
    </>
  );
}

const Pill = styled(Row)`
  min-width: 64px;
  min-height: 32px;
  margin: 6px 0;
  padding: 0 6px 0 10px;
  border-radius: ${RADIUS.small}px;
  background-color: ${selectColor('surfaceMuted')};
`;
