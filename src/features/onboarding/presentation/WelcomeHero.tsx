import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { LogoMark } from '@/components/artwork/LogoMark';
import { Gradient } from '@/components/cards/Gradient';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';

import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeHero(): ReactElement {
  const { translate } = useLocalizer();
  const isFocused = useIsFocused();

  return (
    <Background direction="vertical">
      {isFocused && <StatusBar style="light" />}
      <Row gap={10} justify="center">
        <LogoMark height={24} />
        <AppText variant="heading" color="onGradient">
          {translate('common.appName')}
        </AppText>
      </Row>
      <WelcomeIllustration />
    </Background>
  );
}

const Background = styled(Gradient)`
  flex-grow: 1;
  padding-top: ${SPACING.screenMargin}px;
  border-bottom-left-radius: ${RADIUS.sheet}px;
  border-bottom-right-radius: ${RADIUS.sheet}px;
  overflow: hidden;
`;
