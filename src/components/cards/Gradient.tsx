import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

interface GradientProps extends ViewProps {
  /** Cards use `diagonal`; screen backgrounds use `vertical`. */
  direction?: 'diagonal' | 'vertical';
}

export function Gradient({ direction = 'diagonal', ...viewProps }: GradientProps): ReactElement {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 1 }}
      end={{ x: direction === 'diagonal' ? 1 : 0, y: 0 }}
      {...viewProps}
    />
  );
}
