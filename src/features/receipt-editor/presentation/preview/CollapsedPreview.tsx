import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { useLayout } from '@/infrastructure/theme/useLayout';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

import { DocumentBar } from './DocumentBar';
import { COLLAPSED_PREVIEW_HEIGHT } from './usePreviewHeight';
import { useAmountCodec } from '../form/useAmountCodec';
import { useEditor } from '../form/useEditor';
import { useFieldValue } from '../form/useFieldValue';

const OVERLAY_HEIGHT = COLLAPSED_PREVIEW_HEIGHT + 2 * SPACING.cardGap;
/** The negative margin lays the bar over the form, so that its appearance moves nothing. */
const OVERLAY_STYLE = {
  zIndex: 1,
  // Covers the divider below the header.
  top: -1,
  height: OVERLAY_HEIGHT,
  marginBottom: -OVERLAY_HEIGHT,
  paddingTop: SPACING.cardGap,
};

/** Stays below the header once the preview has scrolled away, unless the form needs the space. */
export function CollapsedPreview(): ReactElement | null {
  const { translate, formatDate, formatMoney } = useLocalizer();
  const { colors } = useTheme();
  const { isStacked, screenMargin } = useLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { receipt } = useEditor();
  const { parseAmount } = useAmountCodec();
  const merchant = useFieldValue('merchant').trim();
  const date = useFieldValue('date');
  const currency = useFieldValue('currency');
  const total = parseAmount(useFieldValue('grossAmount'));
  const opacity = useTimingValue(1, DURATIONS.selection, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  if (receipt.fileHash === null || isStacked || isKeyboardVisible) return null;
  return (
    <Animated.View
      style={[
        OVERLAY_STYLE,
        { paddingHorizontal: screenMargin, backgroundColor: colors.background },
        fadeStyle,
      ]}
    >
      <DocumentBar
        title={merchant || translate('receipts.untitled')}
        subtitle={joinLabels(
          date === null ? translate('receipts.noDate') : formatDate(date),
          total === null ? null : formatMoney(total, currency),
        )}
      />
    </Animated.View>
  );
}
