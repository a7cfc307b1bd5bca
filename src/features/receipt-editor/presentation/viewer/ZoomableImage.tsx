import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/core/boxes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { RenderedImage } from '@/infrastructure/services/captureServices';

import { useZoomGesture } from './useZoomGesture';

export function ZoomableImage({ image }: { image: RenderedImage }): ReactElement {
  const { translate } = useLocalizer();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const { gesture, zoom } = useZoomGesture({ image, viewport });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={translate('editor.viewer.image')}
        collapsable={false}
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, zoomStyle]}>
          <Image
            source={{ uri: image.uri }}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
