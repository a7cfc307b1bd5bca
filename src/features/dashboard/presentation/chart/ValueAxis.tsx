import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import { AXIS_TEXT_PROPS } from './chartStyles';

const LABEL_HEIGHT = TEXT_VARIANTS[AXIS_TEXT_PROPS.variant].lineHeight;

interface ValueAxisProps {
  /** `top` is the distance of the tick from the top of the plot. */
  ticks: readonly { label: string; top: number }[];
}

/** The labels are offset from their flow position, so that the widest one sets the width. */
export function ValueAxis({ ticks }: ValueAxisProps): ReactElement {
  return (
    <Column align="flex-end">
      {ticks.map(({ label, top }, index) => (
        <AppText
          key={label}
          {...AXIS_TEXT_PROPS}
          weight={400}
          color="onGradientSecondary"
          style={{ position: 'relative', top: top - (index + 0.5) * LABEL_HEIGHT }}
        >
          {label}
        </AppText>
      ))}
    </Column>
  );
}
