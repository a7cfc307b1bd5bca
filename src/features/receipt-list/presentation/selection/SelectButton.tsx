import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { PillButton } from '@/components/buttons/PillButton';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { ListSelection } from './useReceiptSelection';

interface SelectButtonProps {
  selection: ListSelection;
  /** Shows an icon in place of the label. */
  isCompact?: boolean;
}

export function SelectButton({ selection, isCompact }: SelectButtonProps): ReactElement | null {
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const action = {
    label: translate('receiptList.select'),
    onPress: () => selection.selectReceipts([]),
  };

  if (selection.receipts.length === 0) return null;
  if (isCompact || isStacked) return <IconButton icon="checkbox-multiple-outline" {...action} />;
  return <PillButton {...action} />;
}
