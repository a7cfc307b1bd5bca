import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Gradient } from '@/components/cards/Gradient';
import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/core/iconName';
import type { ColorName } from '@/infrastructure/theme/colors';
import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

const DEFAULT_COLORS = {
  tile: 'accentTint',
  icon: 'accentText',
  title: 'text',
  subtitle: 'textSecondary',
} as const;

const PRIMARY_COLORS = {
  tile: 'accent',
  icon: 'onAccent',
  title: 'onGradient',
  subtitle: 'onGradientSecondary',
} as const;

interface CaptureOptionProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function CaptureOption({
  icon,
  title,
  subtitle,
  isPrimary = false,
  onPress,
}: CaptureOptionProps): ReactElement {
  const { isStacked } = useLayout();
  const colors = isPrimary ? PRIMARY_COLORS : DEFAULT_COLORS;

  return (
    <Container onPress={() => onPress()} $isPrimary={isPrimary}>
      {isPrimary && <Gradient style={StyleSheet.absoluteFill} />}
      {!isStacked && (
        <Tile $color={colors.tile}>
          <Icon name={icon} size={26} color={colors.icon} />
        </Tile>
      )}
      <Column flex={1}>
        <AppText
          variant={isPrimary ? 'heading' : 'body'}
          weight={isPrimary ? 600 : 500}
          color={colors.title}
        >
          {title}
        </AppText>
        <AppText variant="caption" color={colors.subtitle}>
          {subtitle}
        </AppText>
      </Column>
      <Icon name="chevron-right" color={colors.subtitle} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $isPrimary: boolean }>`
  min-height: ${({ $isPrimary }) => ($isPrimary ? 84 : 76)}px;
  flex-direction: row;
  align-items: center;
  gap: 14px;
  padding: 10px ${SPACING.rowPadding}px;
  overflow: hidden;
  border-radius: ${RADIUS.card}px;
  background-color: ${selectColor('background')};
`;

const Tile = styled.View<{ $color: ColorName }>`
  padding: 11px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
