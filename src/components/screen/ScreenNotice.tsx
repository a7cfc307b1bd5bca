import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

/** App-wide notices, which every screen inside the provider shows below its header. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** Adds the screen's margins to a banner that is pinned below the header. */
export function ScreenNotice({ children }: { children: ReactNode }): ReactElement {
  const { screenMargin } = useLayout();

  return (
    <View
      style={{ paddingHorizontal: screenMargin, paddingTop: SPACING.cardGap, paddingBottom: 6 }}
    >
      {children}
    </View>
  );
}
