import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ScreenNoticeContext } from '@/components/screen/ScreenNotice';
import type { TabRoutes } from '@/core/routes';
import { UnreadableDataBanner } from '@/features/data-check/presentation/UnreadableDataBanner';
import { InboxScreen } from '@/features/inbox/presentation/InboxScreen';
import { MileageScreen } from '@/features/mileage/presentation/MileageScreen';
import { SettingsScreen } from '@/features/settings-menu/presentation/SettingsScreen';
import { SyncPausedBanner } from '@/features/sync/presentation/SyncPausedBanner';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { FolderNavigator } from './FolderNavigator';
import { HomeNavigator } from './HomeNavigator';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes, 'Tabs'>();

const SCREEN_NOTICES = (
  <>
    <UnreadableDataBanner />
    <SyncPausedBanner />
  </>
);

export function TabNavigator(): ReactElement {
  const { isTablet } = useLayout();

  return (
    <ScreenNoticeContext value={SCREEN_NOTICES}>
      <Tab.Navigator
        id="Tabs"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      >
        <Tab.Screen name="Home" component={HomeNavigator} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
        <Tab.Screen name="Folders" component={FolderNavigator} />
        <Tab.Screen name="Mileage" component={MileageScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </ScreenNoticeContext>
  );
}
