import { type ComponentPropsWithRef, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws if a layout event arrives for an
 * index that the data no longer has, so a late event goes to the cell's current handler, if any.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ComponentPropsWithRef<typeof View>): ReactElement {
  const currentHandlerRef = useRef<ViewProps['onLayout']>(undefined);

  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandlerRef.current?.(event)} />;
}
