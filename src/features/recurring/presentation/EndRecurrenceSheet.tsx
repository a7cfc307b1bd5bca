import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { endRecurrence } from '../data/editRecurrence';

interface EndRecurrenceSheetProps extends SheetVisibilityProps {
  entryId: string;
  name: string;
  onEnded: () => void;
}

export function EndRecurrenceSheet({
  entryId,
  name,
  isVisible,
  onClose,
  onEnded,
}: EndRecurrenceSheetProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const [confirmEnd, isEnding] = useAsyncAction(async () => {
    await endRecurrence(services, entryId);
    onClose();
    onEnded();
    showSuccess(translate('recurring.end.done'));
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="repeat-off"
      tone="error"
      title={translate('recurring.end.title')}
      message={translate('recurring.end.message', { name })}
      actions={[
        {
          label: translate('recurring.end.action'),
          variant: 'destructive',
          isLoading: isEnding,
          onPress: confirmEnd,
        },
        { label: translate('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    />
  );
}
