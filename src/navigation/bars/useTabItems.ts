import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import type { PressableProps } from 'react-native';

import type { IconName } from '@/core/iconName';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const TABS = [
  { name: 'Home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  { name: 'Inbox', icon: 'inbox-outline', selectedIcon: 'inbox' },
  { name: 'Folders', icon: 'folder-outline', selectedIcon: 'folder' },
  { name: 'Mileage', icon: 'car-outline', selectedIcon: 'car' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

export interface NavigationBarProps extends BottomTabBarProps {
  inboxCount: number;
  onScanPress: () => void;
}

export interface TabItem {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badgeCount: number;
  pressableProps: Omit<PressableProps, 'style'>;
}

export function useTabItems({ state, navigation, inboxCount }: NavigationBarProps): TabItem[] {
  const { translate } = useLocalizer();

  return state.routes.map((route, index) => {
    const tab = TABS.find(({ name }) => name === route.name);
    if (!tab) throw new Error(`route.name is ${route.name}, which is not in TABS`);
    const label = translate(`navigation.tabs.${tab.name}`);
    const isSelected = index === state.index;
    const badgeCount = tab.name === 'Inbox' ? inboxCount : 0;

    function selectTab(): void {
      // A nested stack listens for this event and returns to its first screen.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (isSelected || event.defaultPrevented) return;
      navigation.dispatch({
        ...CommonActions.navigate(route.name, route.params),
        target: state.key,
      });
    }

    return {
      label,
      icon: isSelected ? tab.selectedIcon : tab.icon,
      isSelected,
      badgeCount,
      pressableProps: {
        role: 'tab',
        'aria-label': label,
        'aria-selected': isSelected,
        accessibilityHint:
          badgeCount > 0
            ? translate('navigation.inboxCountHint', { count: badgeCount })
            : undefined,
        onPress: selectTab,
      },
    };
  });
}
