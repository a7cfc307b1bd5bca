import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { OptionCard } from '@/components/selection/OptionCard';
import { AppText } from '@/components/text/AppText';
import type { ThemeName } from '@/core/records/deviceSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { PALETTES } from '@/infrastructure/theme/palettes';
import { selectColor } from '@/infrastructure/theme/selectColor';

interface ThemeCardProps {
  themeName: ThemeName;
  isSelected: boolean;
  onSelect: () => void;
}

export function ThemeCard({ themeName, isSelected, onSelect }: ThemeCardProps): ReactElement {
  const label = useLocalizer().translate(`settings.theme.colors.${themeName}`);
  const { primary, accent } = PALETTES[themeName];

  return (
    <OptionCard label={label} isSelected={isSelected} onSelect={onSelect}>
      <Column gap={8} align="center" style={{ paddingVertical: 4, marginHorizontal: -8 }}>
        <Circle $diameter={48} $color={primary}>
          <Circle $diameter={24} $color={accent}>
            {isSelected && <Icon name="check-bold" size={16} color="onAccent" />}
          </Circle>
        </Circle>
        <AppText variant="label" align="center">
          {label}
        </AppText>
      </Column>
    </OptionCard>
  );
}

const Circle = styled.View<{ $diameter: number; $color: string }>`
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  align-items: center;
  justify-content: center;
  border: 1px solid ${selectColor('border')};
  border-radius: ${RADIUS.full}px;
  background-color: ${({ $color }) => $color};
`;
