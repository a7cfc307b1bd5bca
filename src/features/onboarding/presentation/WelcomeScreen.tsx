import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { ActionButton } from '@/components/buttons/ActionButton';
import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { ReturningUserSheet } from './ReturningUserSheet';
import { WelcomeHero } from './WelcomeHero';

const BENEFITS = [
  { name: 'scanning', icon: 'line-scan' },
  { name: 'areas', icon: 'folder-outline' },
  { name: 'privacy', icon: 'shield-check-outline' },
] as const;

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const insets = useSafeAreaInsets();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Background style={{ paddingBottom: insets.bottom }}>
      <StatusBarBackground style={{ height: insets.top }} />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <WelcomeHero />
        <CenteredColumn gap={12} style={{ padding: 24, paddingBottom: 16 }}>
          <AppText role="heading" variant="titleLarge">
            {translate('onboarding.welcome.title')}
          </AppText>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} gap={12}>
              <IconTile icon={icon} size={32} />
              <AppText>{translate(`onboarding.welcome.benefits.${name}`)}</AppText>
            </Row>
          ))}
        </CenteredColumn>
      </ScrollView>
      <CenteredColumn
        style={{ paddingHorizontal: SPACING.screenMargin, paddingTop: SPACING.cardGap }}
      >
        <ActionButton
          label={translate('onboarding.welcome.start')}
          onPress={() => navigation.navigate('TaxSetup')}
        />
        <ActionButton
          variant="text"
          label={translate('onboarding.welcome.returningUser')}
          onPress={() => setIsSheetVisible(true)}
        />
      </CenteredColumn>
      <ReturningUserSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Background>
  );
}

const Background = styled.View`
  flex: 1;
  background-color: ${selectColor('background')};
`;

/** Keeps the light status bar legible when the hero scrolls away. */
const StatusBarBackground = styled.View`
  background-color: ${selectColor('gradientEnd')};
`;

const CenteredColumn = styled(Column)`
  width: 100%;
  max-width: ${SIZES.tabletSheetWidth}px;
  align-self: center;
`;
