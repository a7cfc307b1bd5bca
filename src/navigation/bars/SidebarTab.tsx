import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { CountBadge } from '@/components/badges/CountBadge';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SIZES, SPACING } from '@/infrastructure/theme/metrics';

import type { TabItem } from './useTabItems';

export function SidebarTab({
  label,
  icon,
  isSelected,
  badgeCount,
  pressableProps,
}: TabItem): ReactElement {
  const color = isSelected ? 'accentText' : 'textSecondary';

  return (
    <Container {...pressableProps} $isSelected={isSelected}>
      <Icon name={icon} size={22} color={color} />
      <AppText
        weight={isSelected ? 600 : 500}
        color={color}
        maxFontSizeMultiplier={1.2}
        style={{ flex: 1 }}
      >
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  min-height: ${SIZES.compactRow}px;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.rowGap}px;
  padding: 0 ${SPACING.rowPadding}px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentTint' : 'surface']};
`;
