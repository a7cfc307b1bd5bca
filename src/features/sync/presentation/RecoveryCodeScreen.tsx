import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { ActionBar } from '@/components/screen/ActionBar';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RecoveryCodeCard } from './cloud/RecoveryCodeCard';
import { ReplaceCodeRow } from './cloud/ReplaceCodeRow';
import { PauseBanner } from './status/PauseBanner';
import { useSyncSelector } from './useSyncSelector';

export function RecoveryCodeScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const hasCode = useSyncSelector((state) => state.recoveryCode !== null);

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('sync.code.title')} onBack={navigation.goBack} />}
      footer={
        <ActionBar>
          <ActionButton
            label={translate('sync.code.done')}
            isDisabled={!hasCode}
            onPress={navigation.goBack}
          />
        </ActionBar>
      }
    >
      <PauseBanner />
      <RecoveryCodeCard />
      <Banner icon="lock-outline" message={translate('sync.code.warning')} />
      <ReplaceCodeRow />
    </ScrollScreen>
  );
}
