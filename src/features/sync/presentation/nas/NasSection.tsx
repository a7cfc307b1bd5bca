import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { FormInputField } from '@/components/forms/FormInputField';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { NasLoginForm } from './useNasLoginForm';
import { isPlainHttpUrl } from '../../domain/nasLoginForm';
import type { SyncPauseCause } from '../../domain/syncState';
import { formatFailureWithAdvice } from '../failureMessages';
import { SyncStatusSection } from '../status/SyncStatusSection';
import { SyncNote } from '../SyncNote';
import { useSyncSelector } from '../useSyncSelector';

const URL_PLACEHOLDER = 'https://nas.example.com/bonfolio';

export function NasSection({ form }: { form: NasLoginForm }): ReactElement {
  const { control } = form;
  const { translate } = useLocalizer();
  const activeMode = useSyncSelector((state) => state.mode);
  const url = useWatch({ control, name: 'url' });
  const formError = useFormState({ control }).errors.root?.message;

  function formatError(errorCode: string): string {
    if (errorCode === 'required') return translate('sync.nas.urlRequired');
    return formatFailureWithAdvice(translate, errorCode as SyncPauseCause, 'nas');
  }

  const fieldProps = {
    control,
    formatError,
    autoCapitalize: 'none',
    autoCorrect: false,
    readOnly: form.isSaving,
  } as const;

  return (
    <>
      <SectionHeader title={translate('sync.nas.server')} />
      <FormInputField
        {...fieldProps}
        name="url"
        label={translate('sync.nas.url')}
        placeholder={URL_PLACEHOLDER}
        inputMode="url"
      />
      {isPlainHttpUrl(url) && (
        <Banner icon="lock-open-variant-outline" message={translate('sync.nas.plainHttp')} />
      )}
      <FormInputField
        {...fieldProps}
        name="user"
        label={translate('sync.nas.user')}
        autoComplete="username"
      />
      <FormInputField
        {...fieldProps}
        isPassword
        name="password"
        label={translate('sync.nas.password')}
        autoComplete="current-password"
        enterKeyHint="done"
      />
      {formError !== undefined && <Banner tone="error" message={formatError(formError)} />}
      {activeMode === 'nas' && <SyncStatusSection />}
      <SyncNote icon="nas">{translate('sync.nas.scope')}</SyncNote>
      <SyncNote icon="trash-can-outline">{translate('sync.nas.retention')}</SyncNote>
      {activeMode === 'cloud' && (
        <SyncNote icon="swap-horizontal">{translate('sync.nas.replacesCloud')}</SyncNote>
      )}
    </>
  );
}
