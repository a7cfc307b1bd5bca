import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { useToast } from '@/components/overlays/useToast';
import { ActionBar } from '@/components/screen/ActionBar';
import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { createRecordId } from '@/infrastructure/storage/createRecordId';
import { playHaptic } from '@/infrastructure/theme/playHaptic';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { AllowancePreview } from './editor/AllowancePreview';
import { DeleteTripButton } from './editor/DeleteTripButton';
import { RecentRoutes } from './editor/RecentRoutes';
import { TripFields } from './editor/TripFields';
import { useTripForm } from './editor/useTripForm';
import { saveTrip } from '../data/saveTrip';
import type { TripValues } from '../domain/form/tripFormSchema';

export function TripEditorScreen({ route: { params } }: ScreenProps<'TripEditor'>): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess, showError } = useToast();
  const { isStacked } = useLayout();
  const { trips } = services.database;
  const [tripId] = useState(() => params.tripId ?? createRecordId(trips, services.crypto));
  const [openedTrip] = useState(() => trips.getRecord(tripId));
  const form = useTripForm(openedTrip, params.templateTripId);
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, bypassGuard } = useUnsavedChangesGuard(isDirty);

  function closeEditor(): void {
    bypassGuard(() => navigation.goBack());
  }

  function repeatTrip(): void {
    navigation.dispatch(StackActions.replace('TripEditor', { templateTripId: tripId }));
  }

  async function saveValues(values: TripValues): Promise<void> {
    await saveTrip(services, tripId, values);
    showSuccess(translate('mileage.saved'));
    closeEditor();
  }

  /** An invalid text field receives the focus, but the property field may be off screen. */
  function reportErrors({ folderId }: FieldErrors): void {
    if (folderId) showError(translate('mileage.errors.propertyRequired'));
    else playHaptic('error');
  }

  const [submitForm, isSaving] = useAsyncAction(() =>
    form.handleSubmit(saveValues, reportErrors)(),
  );

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={translate(openedTrip ? 'mileage.trip' : 'mileage.newTrip')}
          onClose={navigation.goBack}
          actions={openedTrip && <DeleteTripButton tripId={tripId} onDeleted={closeEditor} />}
        />
      }
      footer={
        <ActionBar accessory={!isStacked && <AllowancePreview form={form} />}>
          {openedTrip && (
            <ActionButton
              variant="secondary"
              label={translate('mileage.repeatTrip')}
              onPress={repeatTrip}
            />
          )}
          <ActionButton
            label={translate('mileage.saveTrip')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      {!openedTrip && <RecentRoutes form={form} />}
      <TripFields form={form} />
      {isStacked && <AllowancePreview form={form} />}
      {discardSheet}
    </FormScreen>
  );
}
