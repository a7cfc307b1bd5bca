import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { StatusCard } from '@/components/cards/StatusCard';
import { Banner } from '@/components/feedback/Banner';
import { FormInputField } from '@/components/forms/FormInputField';
import { ActionBar } from '@/components/screen/ActionBar';
import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ProBadge } from '@/features/pro/presentation/ProBadge';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useCloudAccount } from './cloud/useCloudAccount';
import { useRecoveryCodeForm } from './cloud/useRecoveryCodeForm';
import { formatFailureWithAdvice } from './failureMessages';
import { EmptyTargetBanner } from './status/EmptyTargetBanner';
import { PauseBanner } from './status/PauseBanner';
import { SyncNote } from './SyncNote';
import type { SyncPauseCause } from '../domain/syncState';

export function RecoveryCodeEntryScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const isOnboarded = useIsOnboarded();
  const { hasCloudAccount } = useCloudAccount();
  const { control, discardSheet, isJoining, submitCode } = useRecoveryCodeForm();

  function formatError(errorCode: string): string {
    if (errorCode === 'required') return translate('sync.entry.required');
    return formatFailureWithAdvice(translate, errorCode as SyncPauseCause, 'cloud');
  }

  return (
    <FormScreen
      header={<ScreenHeader title={translate('sync.entry.title')} onBack={navigation.goBack} />}
      footer={
        <ActionBar>
          <ActionButton
            label={translate('sync.entry.submit')}
            badge={<ProBadge />}
            isLoading={isJoining}
            onPress={submitCode}
          />
        </ActionBar>
      }
    >
      {!isOnboarded && <PauseBanner />}
      <EmptyTargetBanner />
      <StatusCard
        icon="cloud-download-outline"
        tone="accent"
        title={translate('sync.entry.heading')}
        message={translate('sync.entry.message')}
      />
      <FormInputField
        multiline
        control={control}
        name="recoveryCode"
        label={translate('sync.code.title')}
        formatError={formatError}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submitCode}
      />
      {isOnboarded && hasCloudAccount && <Banner message={translate('sync.entry.accountNote')} />}
      {isOnboarded && <SyncNote icon="call-merge">{translate('sync.entry.mergeNote')}</SyncNote>}
      <SyncNote icon="image-off-outline">{translate('sync.cloud.scope')}</SyncNote>
      {discardSheet}
    </FormScreen>
  );
}
