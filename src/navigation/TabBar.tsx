import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { FolderStackRoutes } from '@/core/routes';
import { useCapture } from '@/features/capture/presentation/useCapture';
import { isInInbox } from '@/features/receipts/domain/receiptLists';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { BottomNavigation } from './bars/BottomNavigation';
import { NavigationSidebar } from './bars/NavigationSidebar';

function findOpenFolderId(state: BottomTabBarProps['state']): string | undefined {
  const route = findFocusedRoute(state);
  if (route?.name !== 'FolderReceipts') return undefined;
  return (route.params as FolderStackRoutes['FolderReceipts']).folderId;
}

export function TabBar(props: BottomTabBarProps): ReactElement {
  const { isTablet } = useLayout();
  const { openAddSheet } = useCapture();
  const receipts = useRecords(useServices().database.receipts);
  const NavigationBar = isTablet ? NavigationSidebar : BottomNavigation;

  return (
    <NavigationBar
      {...props}
      inboxCount={receipts.filter(isInInbox).length}
      onScanPress={() => openAddSheet(findOpenFolderId(props.state))}
    />
  );
}
