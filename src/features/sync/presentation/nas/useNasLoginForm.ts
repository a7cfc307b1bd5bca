import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { NasLogin } from '@/infrastructure/services/syncServices';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { FIELD_NAMES_BY_CAUSE, nasLoginSchema } from '../../domain/nasLoginForm';
import type { SyncPauseCause } from '../../domain/syncState';
import { useSyncSelector } from '../useSyncSelector';

export interface NasLoginForm {
  control: Control<NasLogin>;
  isDirty: boolean;
  isTesting: boolean;
  isSaving: boolean;
  testConnection: () => void;
  saveLogin: () => void;
}

export function useNasLoginForm(): NasLoginForm {
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { runProAction } = useProGate();
  const storedUrl = useDeviceSetting('nasUrl');
  const readNasLogin = useSyncSelector((state) => state.readNasLogin);
  const testNasConnection = useSyncSelector((state) => state.testNasConnection);
  const turnOnNas = useSyncSelector((state) => state.turnOnNas);
  const { control, handleSubmit, reset, setError } = useForm<NasLogin>({
    defaultValues: { url: storedUrl ?? '', user: '', password: '' },
    resolver: zodResolver(nasLoginSchema),
  });
  const { isDirty } = useFormState({ control });

  useEffect(() => {
    readNasLogin().then(
      (login) => login && reset(login),
      () => setError('root', { message: 'deviceError' }),
    );
  }, [readNasLogin, reset, setError]);

  function showFailure(cause: SyncPauseCause): void {
    playHaptic('error');
    setError(FIELD_NAMES_BY_CAUSE[cause] ?? 'root', { message: cause });
  }

  const [startTest, isTesting] = useAsyncAction(async (login: NasLogin) => {
    const result = await testNasConnection(login);
    if (result.kind === 'failed') showFailure(result.cause);
    else showSuccess(translate('sync.nas.testSucceeded'));
  });

  const [startSave, isSaving] = useAsyncAction(async (login: NasLogin) => {
    const result = await turnOnNas(login);
    if (result.kind === 'failed') return showFailure(result.cause);
    reset(login);
    showSuccess(translate('sync.activeMode.nas'));
  });

  function submitLogin(startAction: (login: NasLogin) => void): void {
    Keyboard.dismiss();
    void handleSubmit((login) => runProAction(() => startAction(login)))();
  }

  return {
    control,
    isDirty,
    isTesting,
    isSaving,
    testConnection: () => submitLogin(startTest),
    saveLogin: () => submitLogin(startSave),
  };
}
