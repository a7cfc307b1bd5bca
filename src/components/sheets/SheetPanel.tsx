import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';

import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetOverlay } from './SheetOverlay';
import { useSheetDrag } from './useSheetDrag';
import { useFooterPadding } from '../layout/useFooterPadding';
import { useSheetStack } from '../overlays/useSheetStack';
import { useBackButton } from '../screen/useBackButton';

const BODY_STYLE: ViewStyle = { gap: SPACING.cardGap, paddingHorizontal: SPACING.screenMargin };

export interface SheetPanelProps extends SheetHeaderProps {
  isVisible: boolean;
  /** The name for screen readers of a sheet without `title`. */
  accessibilityLabel?: string;
  /** Stays in place below the scrolling body. */
  footer?: ReactNode;
  /** Uses the maximum height and no scroll view, for a body that contains a virtualized list. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  sheetId,
  isVisible,
  accessibilityLabel,
  footer,
  isFullHeight = false,
  children,
  ...headerProps
}: SheetPanelProps & { sheetId: string }): ReactElement {
  const { title, onClose } = headerProps;
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const footerPadding = useFooterPadding();
  const { sheetIds } = useSheetStack();
  const { dragGesture, dragOffset } = useSheetDrag(onClose);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isBodyScrollable = contentHeight - bodyHeight > 1;
  const isTopmost = sheetIds.at(-1) === sheetId;
  useBackButton(isTopmost, () => onClose?.());

  return (
    <SheetOverlay
      isVisible={isVisible}
      isTopmost={isTopmost}
      dragOffset={dragOffset}
      onClose={onClose}
    >
      <Surface
        role="dialog"
        aria-label={accessibilityLabel ?? title}
        $isTablet={isTablet}
        style={{
          paddingBottom: isTablet ? SPACING.screenMargin : footerPadding,
          // In dark mode the scrim alone does not separate the sheet from the screen.
          boxShadow: `0 0 0 1px ${colors.surfaceRaised}`,
        }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={[BODY_STYLE, { height: windowHeight, flexShrink: 1 }]}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0 }}
            contentContainerStyle={[
              BODY_STYLE,
              Boolean(footer) && { paddingBottom: SPACING.cardGap },
            ]}
            onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        )}
        {Boolean(footer) && (
          <Footer style={BODY_STYLE} $hasDivider={isBodyScrollable}>
            {footer}
          </Footer>
        )}
      </Surface>
    </SheetOverlay>
  );
}

const Footer = styled.View<{ $hasDivider: boolean }>`
  padding-top: ${SPACING.cardGap}px;
  border-top-width: 1px;
  border-top-color: ${({ theme, $hasDivider }) => theme.colors[$hasDivider ? 'border' : 'surface']};
`;

const Surface = styled.View<{ $isTablet: boolean }>`
  flex-shrink: 1;
  border-radius: ${({ $isTablet }) => ($isTablet ? RADIUS.sheet : 0)}px;
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${selectColor('surface')};
`;
