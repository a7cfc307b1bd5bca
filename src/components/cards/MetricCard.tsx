import type { ReactElement } from 'react';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';

import { Card } from './Card';
import { IconTile } from '../icons/IconTile';
import { Row } from '../layout/Row';
import { AnimatedAmount, type FormattableAmount } from '../text/AnimatedAmount';
import { AppText } from '../text/AppText';

interface MetricCardProps extends FormattableAmount {
  label: string;
  icon: IconName;
  tone: Tone;
  /** `row` is the larger, single-line form for tablets. */
  layout?: 'tile' | 'row';
}

export function MetricCard({
  label,
  icon,
  tone,
  layout = 'tile',
  ...amountProps
}: MetricCardProps): ReactElement {
  if (layout === 'row') {
    return (
      <Card accessible padding={12} justify="center" style={{ flexGrow: 1 }}>
        <Row gap={12}>
          <IconTile icon={icon} tone={tone} />
          <AppText weight={500} color="textSecondary" style={{ flexGrow: 1 }}>
            {label}
          </AppText>
          <AnimatedAmount variant="title" fullSizeLength={11} {...amountProps} />
        </Row>
      </Card>
    );
  }

  return (
    <Card accessible padding={10} gap={6} justify="space-between" style={{ flexGrow: 1 }}>
      <Row gap={6} style={{ marginRight: -8 }}>
        <IconTile icon={icon} tone={tone} size={20} />
        <AppText variant="fieldLabel" weight={500} color="textSecondary">
          {label}
        </AppText>
      </Row>
      <AnimatedAmount fullSizeLength={10} style={{ marginRight: -6 }} {...amountProps} />
    </Card>
  );
}
