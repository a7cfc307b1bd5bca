import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/infrastructure/theme/metrics';

export function CardSeparator(): ReactElement {
  return <View style={{ height: SPACING.cardGap }} />;
}
