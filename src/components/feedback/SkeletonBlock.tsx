import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADIUS;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = 'small',
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={{ width, height, borderRadius: RADIUS[radius], backgroundColor: colors.surfaceMuted }}
    />
  );
}
