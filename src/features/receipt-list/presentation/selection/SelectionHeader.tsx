import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { ListSelection } from './useReceiptSelection';
import { useTotalLabel } from '../useTotalLabel';

export function SelectionHeader({ selection }: { selection: ListSelection }): ReactElement {
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const { receipts, selectedReceipts, selectReceipts, endSelection } = selection;
  const totalLabel = useTotalLabel(selectedReceipts);
  const isAllSelected = selectedReceipts.length === receipts.length;
  const toggleAllAction = {
    label: translate(isAllSelected ? 'receiptList.deselectAll' : 'receiptList.selectAll'),
    onPress: () => selectReceipts(isAllSelected ? [] : receipts),
  };

  return (
    <ScreenHeader
      title={translate('receiptList.selectedCount', { count: selectedReceipts.length })}
      subtitle={totalLabel}
      onClose={endSelection}
      actions={
        isStacked ? (
          <IconButton icon={isAllSelected ? 'select-off' : 'check-all'} {...toggleAllAction} />
        ) : (
          <LinkButton {...toggleAllAction} />
        )
      }
    />
  );
}
