import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/infrastructure/theme/metrics';

import type { ScreenFrameProps } from './ScreenFrame';
import { Gradient } from '../cards/Gradient';
import { useFooterPadding } from '../layout/useFooterPadding';

const COLUMN_STYLE = {
  width: '100%',
  maxWidth: SIZES.tabletSheetWidth,
  alignSelf: 'center',
  gap: SPACING.cardGap,
  paddingHorizontal: SPACING.screenMargin,
} as const;

/** A full-screen gradient with vertically centered content. */
export function GradientScreen({
  header,
  footer,
  children,
}: Omit<ScreenFrameProps, 'isFullWidth'>): ReactElement {
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useFooterPadding();

  return (
    <Gradient direction="vertical" style={{ flex: 1, paddingTop, paddingBottom }}>
      <StatusBar style="light" />
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingVertical: SPACING.screenMargin,
        }}
      >
        <View style={COLUMN_STYLE}>{children}</View>
      </ScrollView>
      <View style={COLUMN_STYLE}>{footer}</View>
    </Gradient>
  );
}
