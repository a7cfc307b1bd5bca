import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';
import { SHADOWS } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

const ENTRY_OFFSET = 16;

interface FieldCalloutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  position: Pick<ViewStyle, 'top' | 'left' | 'right'>;
}

/** Part of an illustration, so its text ignores the font scale. */
export function FieldCallout({
  icon,
  tone,
  label,
  value,
  position,
}: FieldCalloutProps): ReactElement {
  const progress = useTimingValue(1, DURATIONS.chart, 0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute' }, position, entryStyle]}>
      <Card padding={8} style={{ boxShadow: SHADOWS.toast, paddingRight: 14 }}>
        <Row gap={8}>
          <IconTile icon={icon} tone={tone} size={32} />
          <Column>
            <AppText variant="fieldLabel" color="textSecondary" allowFontScaling={false}>
              {label}
            </AppText>
            <AppText variant="caption" weight={600} allowFontScaling={false}>
              {value}
            </AppText>
          </Column>
        </Row>
      </Card>
    </Animated.View>
  );
}
