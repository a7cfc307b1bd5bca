import type { ReactElement } from 'react';
import { type AccessibilityProps, Platform } from 'react-native';

import { Column, type FlexContainerProps } from '@/components/layout/Column';

/** iOS ignores the roles `tablist` and `tab`; it announces the children of a `tabbar` as tabs. */
const ROLE_PROPS: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabList(containerProps: FlexContainerProps): ReactElement {
  // A role alone does not prevent view flattening.
  return <Column collapsable={false} {...ROLE_PROPS} {...containerProps} />;
}
