import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { VatLine } from '@/core/records/receipt';
import { findVatWarning } from '@/features/receipts/domain/vatLines';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { parseVatLinesTotal } from '../../domain/vatLineEdits';
import { useAmountCodec } from '../form/useAmountCodec';
import { useFieldValue } from '../form/useFieldValue';

interface VatWarningBannerProps {
  vatLines: readonly VatLine[];
  onRecalculate: (lineIndex: number) => void;
}

export function VatWarningBanner({
  vatLines,
  onRecalculate,
}: VatWarningBannerProps): ReactElement | null {
  const { translate, formatMoney } = useLocalizer();
  const currency = useFieldValue('currency');
  const grossAmount = useFieldValue('grossAmount');
  const withholdingAmount = useFieldValue('withholdingAmount');
  const amountCodec = useAmountCodec();
  if (amountCodec.parseAmount(grossAmount) === null) return null;

  const total = parseVatLinesTotal({ grossAmount, withholdingAmount }, amountCodec);
  const warning = findVatWarning(vatLines, total);
  if (!warning) return null;
  if (warning.kind !== 'rateMismatch') {
    return <Banner tone="warning" message={translate(`editor.vat.warnings.${warning.kind}`)} />;
  }
  const amount = formatMoney(warning.expectedVatAmount, currency);
  return (
    <Banner
      tone="warning"
      message={translate('editor.vat.warnings.rateMismatch', { amount })}
      action={{
        label: translate('editor.vat.useAmount', { amount }),
        onPress: () => onRecalculate(warning.lineIndex),
      }}
    />
  );
}
