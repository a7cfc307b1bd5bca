import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { useToast } from '@/components/overlays/useToast';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { useSyncSelector } from '../useSyncSelector';

const recoveryCodeFormSchema = z.object({ recoveryCode: z.string().trim().min(1, 'required') });

interface RecoveryCodeForm {
  control: Control<z.infer<typeof recoveryCodeFormSchema>>;
  discardSheet: ReactElement;
  isJoining: boolean;
  submitCode: () => void;
}

export function useRecoveryCodeForm(): RecoveryCodeForm {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { runProAction } = useProGate();
  const isOnboarded = useIsOnboarded();
  const joinCloud = useSyncSelector((state) => state.joinCloud);
  const requestSync = useSyncSelector((state) => state.requestSync);
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { recoveryCode: '' },
    resolver: zodResolver(recoveryCodeFormSchema),
  });
  const { isDirty } = useFormState({ control });
  const { discardSheet, bypassGuard } = useUnsavedChangesGuard(isDirty);

  const [startJoin, isJoining] = useAsyncAction(async (recoveryCode: string) => {
    const result = await joinCloud(recoveryCode);
    if (result.kind === 'failed') {
      playHaptic('error');
      return setError('recoveryCode', { message: result.cause });
    }

    reset({ recoveryCode });
    showSuccess(translate('sync.activeMode.cloud'));
    // During onboarding, the navigator closes this screen when the tax settings arrive.
    if (isOnboarded) bypassGuard(() => navigation.goBack());
    else await requestSync();
  });

  function submitCode(): void {
    Keyboard.dismiss();
    void handleSubmit(({ recoveryCode }) => runProAction(() => startJoin(recoveryCode)))();
  }

  return { control, discardSheet, isJoining, submitCode };
}
