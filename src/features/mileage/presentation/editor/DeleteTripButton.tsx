import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { deleteTrip, undoTripDeletion } from '../../data/deleteTrip';

interface DeleteTripButtonProps {
  tripId: string;
  onDeleted: () => void;
}

export function DeleteTripButton({ tripId, onDeleted }: DeleteTripButtonProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = translate('mileage.deletion.action');

  function closeSheet(): void {
    setIsConfirming(false);
  }

  const [undoDeletion] = useAsyncAction(() => undoTripDeletion(services, tripId));
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await deleteTrip(services, tripId);
    closeSheet();
    onDeleted();
    showSuccess(translate('mileage.deletion.done'), {
      label: translate('common.undo'),
      onPress: undoDeletion,
    });
  });

  return (
    <>
      <IconButton icon="trash-can-outline" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={closeSheet}
        icon="trash-can-outline"
        tone="error"
        title={translate('mileage.deletion.title')}
        message={translate('mileage.deletion.message')}
        actions={[
          { label, variant: 'destructive', isLoading: isDeleting, onPress: confirmDeletion },
          { label: translate('common.cancel'), variant: 'secondary', onPress: closeSheet },
        ]}
      />
    </>
  );
}
