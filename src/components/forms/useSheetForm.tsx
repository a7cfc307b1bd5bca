import isEqual from 'lodash/isEqual';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
} from 'react-hook-form';

import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { useAsyncAction } from './useAsyncAction';
import { DiscardSheet } from '../sheets/DiscardSheet';
import type { SheetVisibilityProps } from '../sheets/ModalSheet';

interface SheetFormOptions<TValues extends FieldValues, TOutput> extends SheetVisibilityProps {
  defaultValues: DefaultValues<TValues>;
  resolver: Resolver<TValues, unknown, TOutput>;
  saveValues: (values: TOutput) => Promise<void>;
}

export interface SheetForm<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  isSaving: boolean;
  submitForm: () => void;
  /** Asks before it discards changed values. */
  requestClose: () => void;
  /** Must be rendered by the caller. */
  discardSheet: ReactElement;
}

/** A form that resets when its sheet opens, and closes the sheet after saving. */
export function useSheetForm<TValues extends FieldValues, TOutput>({
  isVisible,
  onClose,
  defaultValues,
  resolver,
  saveValues,
}: SheetFormOptions<TValues, TOutput>): SheetForm<TValues, TOutput> {
  const { control, handleSubmit, getValues, reset } = useForm({ defaultValues, resolver });
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  const resetForm = useEffectEvent(() => reset(defaultValues));
  useEffect(() => {
    if (isVisible) resetForm();
  }, [isVisible]);

  function closeSheets(): void {
    setIsDiscardVisible(false);
    onClose();
  }

  const [submitForm, isSaving] = useAsyncAction(() =>
    handleSubmit(
      (values) => saveValues(values).then(closeSheets),
      () => playHaptic('error'),
    )(),
  );

  return {
    control,
    isSaving,
    submitForm,
    requestClose: () =>
      isEqual(getValues(), defaultValues) ? onClose() : setIsDiscardVisible(true),
    discardSheet: (
      <DiscardSheet
        isVisible={isDiscardVisible}
        onDiscard={closeSheets}
        onClose={() => setIsDiscardVisible(false)}
      />
    ),
  };
}
