import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { BackupSection } from './BackupSection';
import { RestoreSection } from './RestoreSection';

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const isOnboarded = useIsOnboarded();

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('backup.title')} onBack={navigation.goBack} />}
    >
      {isOnboarded && <BackupSection />}
      <RestoreSection isMainAction={!isOnboarded} />
      <AppText variant="caption" color="textSecondary" align="center" style={{ padding: 8 }}>
        {translate(isOnboarded ? 'backup.create.hint' : 'backup.restore.checkingNote')}
      </AppText>
    </ScrollScreen>
  );
}
