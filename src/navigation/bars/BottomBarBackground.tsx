import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { SCAN_BUTTON_LAYOUT } from './ScanButton';

const { centerInset, centerDepth, overhang } = SCAN_BUTTON_LAYOUT;
const NOTCH_RADIUS = 36;
const FILLET_RADIUS = 14;
/** Translucent strokes approximate a shadow, which `boxShadow` cannot draw around a path. */
const SHADOW_STROKE_WIDTHS = [4, 8, 12];
/** The path's side and bottom edges lie this far outside the view, which hides their strokes. */
const BLEED = 20;

/** The top edge has a circular notch, joined to it on each side by a tangent fillet arc. */
function createBarPath(width: number, height: number): string {
  const notchX = width - centerInset;
  const centerDistance = NOTCH_RADIUS + FILLET_RADIUS;
  const filletOffsetY = FILLET_RADIUS - centerDepth;
  const filletOffsetX = Math.sqrt(centerDistance ** 2 - filletOffsetY ** 2);
  const tangentOffsetX = (filletOffsetX * NOTCH_RADIUS) / centerDistance;
  const tangentY = overhang + centerDepth + (filletOffsetY * NOTCH_RADIUS) / centerDistance;

  return [
    `M${-BLEED} ${overhang}H${notchX - filletOffsetX}`,
    `A${FILLET_RADIUS} ${FILLET_RADIUS} 0 0 1 ${notchX - tangentOffsetX} ${tangentY}`,
    `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${notchX + tangentOffsetX} ${tangentY}`,
    `A${FILLET_RADIUS} ${FILLET_RADIUS} 0 0 1 ${notchX + filletOffsetX} ${overhang}`,
    `H${width + BLEED}V${height + BLEED}H${-BLEED}Z`,
  ].join('');
}

export function BottomBarBackground({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const barPath = createBarPath(width, height);

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        style={{ height: overhang }}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect y={overhang} width={width} height={height} fill={colors.background} />
        {SHADOW_STROKE_WIDTHS.map((strokeWidth) => (
          <Path
            key={strokeWidth}
            d={barPath}
            fill="none"
            stroke={colors.gradientStart}
            strokeOpacity={0.015}
            strokeWidth={strokeWidth}
          />
        ))}
        <Path d={barPath} fill={colors.surface} stroke={colors.border} />
      </Svg>
    </View>
  );
}
