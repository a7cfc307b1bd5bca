import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { LogoMark } from '@/components/artwork/LogoMark';
import { Touchable } from '@/components/buttons/Touchable';
import { Gradient } from '@/components/cards/Gradient';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import { IconLabel } from '@/components/text/IconLabel';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

export function ProStatusBanner(): ReactElement {
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const { isProOwned, runProAction } = useProGate();

  return (
    <Background $isStacked={isStacked}>
      <LogoMark height={32} />
      <Column flex={isStacked ? undefined : 1}>
        <AppText weight={600} color="onGradient">
          {translate('pro.name')}
        </AppText>
        <AppText variant="caption" color="onGradientSecondary">
          {translate(isProOwned ? 'pro.thanks' : 'pro.tagline')}
        </AppText>
      </Column>
      {isProOwned ? (
        <IconLabel icon="check-circle" variant="label" color="onGradientSuccess">
          {translate('pro.active')}
        </IconLabel>
      ) : (
        <UnlockButton onPress={() => runProAction(noop)}>
          <AppText variant="label" weight={600} color="onAccent">
            {translate('pro.unlock')}
          </AppText>
        </UnlockButton>
      )}
    </Background>
  );
}

const Background = styled(Gradient)<{ $isStacked: boolean }>`
  min-height: 68px;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'center')};
  gap: 14px;
  padding: 12px ${SPACING.rowPadding}px 12px 18px;
`;

const UnlockButton = styled(Touchable)`
  min-height: ${SIZES.touchTarget}px;
  justify-content: center;
  padding: 0 16px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('accent')};
`;
