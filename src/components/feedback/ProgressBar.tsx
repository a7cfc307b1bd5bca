import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProportionBar } from './ProportionBar';

interface ProgressBarProps {
  /** The name for screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <ProportionBar fraction={progress} color="accentText" height={8} />
    </View>
  );
}
