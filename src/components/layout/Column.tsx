import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { Spacing } from '@/infrastructure/theme/metrics';

export interface FlexContainerProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: FlexContainerProps): ReactElement {
  return (
    <View
      style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}
