import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/badges/StatusBadge';
import { FieldMarker } from '@/components/forms/FieldMarker';
import type { Receipt } from '@/core/records/receipt';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useIsRecognizing } from './useIsRecognizing';
import { getReceiptFlag } from '../domain/getReceiptFlag';

interface ReceiptBadgeProps {
  receipt: Receipt;
  isDuplicate?: boolean;
}

export function ReceiptBadge({
  receipt,
  isDuplicate = false,
}: ReceiptBadgeProps): ReactElement | null {
  const { translate } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const isRecognizing = useIsRecognizing(receipt);
  const flag = getReceiptFlag(receipt, { baseCurrency, isRecognizing, isDuplicate });

  if (flag === null) return null;
  if (flag === 'needsReview') return <FieldMarker isLowConfidence />;
  return (
    <StatusBadge
      label={translate(`receipts.flags.${flag}`)}
      tone={flag === 'recognizing' ? 'accent' : 'warning'}
    />
  );
}
