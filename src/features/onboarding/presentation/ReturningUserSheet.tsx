import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ListGroup } from '@/components/lists/ListGroup';
import { ModalSheet, type SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function ReturningUserSheet({ isVisible, onClose }: SheetVisibilityProps): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { isProOwned } = useProGate();
  const dataSources = [
    { name: 'backup', openScreen: () => navigation.navigate('Backup') },
    { name: 'cloudSync', openScreen: () => navigation.navigate('RecoveryCodeEntry') },
    { name: 'nasSync', openScreen: () => navigation.navigate('Sync', { initialMode: 'nas' }) },
  ] as const;

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={onClose}
      title={translate('onboarding.returningUser.title')}
      subtitle={translate('onboarding.returningUser.message')}
    >
      <ListGroup>
        {dataSources.map(({ name, openScreen }) => (
          <ProRow
            key={name}
            icon={PRO_FEATURE_ICONS[name]}
            title={translate(`onboarding.returningUser.${name}.title`)}
            subtitle={translate(`onboarding.returningUser.${name}.description`)}
            onPress={() => {
              onClose();
              openScreen();
            }}
          />
        ))}
      </ListGroup>
      {!isProOwned && <Banner message={translate('onboarding.returningUser.proHint')} />}
    </ModalSheet>
  );
}
