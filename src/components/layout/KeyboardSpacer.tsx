import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** As a list's footer, lets the last rows scroll above the keyboard, which covers the window. */
export function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View style={{ height }} />;
}
