import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { ColorName } from '@/infrastructure/theme/colors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control has the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
