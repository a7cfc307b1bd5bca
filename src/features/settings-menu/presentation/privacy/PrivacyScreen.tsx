import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AppText } from '@/components/text/AppText';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { DataTransferCard } from './DataTransferCard';
import { SectionNote } from '../SectionNote';

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const syncMode = useDeviceSetting('syncMode');
  const isAndroid = Platform.OS === 'android';

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={translate('settings.rows.privacy')} onBack={navigation.goBack} />
      }
    >
      <GradientCard>
        <Column gap={8} style={{ paddingVertical: 4 }}>
          <Icon name="shield-check-outline" size={36} color="accent" />
          <AppText role="heading" variant="title" color="onGradient">
            {translate('settings.privacy.title')}
          </AppText>
          <AppText color="onGradientSecondary">{translate('settings.privacy.message')}</AppText>
        </Column>
      </GradientCard>
      <SectionHeader title={translate('settings.privacy.automaticSection')} />
      <DataTransferCard transfer="exchangeRates" />
      <DataTransferCard transfer="purchase" />
      <DataTransferCard transfer={isAndroid ? 'diagnostics' : 'deviceBackup'} />
      <SectionHeader title={translate('settings.privacy.optionalSection')} />
      <DataTransferCard transfer="cloudSync" isEnabled={syncMode === 'cloud'} />
      <DataTransferCard transfer="nasSync" isEnabled={syncMode === 'nas'} />
      <DataTransferCard transfer="location" />
      <DataTransferCard transfer="sharing" />
      {isAndroid && <SectionNote>{translate('settings.privacy.androidBackupNote')}</SectionNote>}
      <SectionNote>{translate('settings.privacy.ipAddressNote')}</SectionNote>
    </ScrollScreen>
  );
}
