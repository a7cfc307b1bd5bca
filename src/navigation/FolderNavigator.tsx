import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { FolderStackRoutes } from '@/core/routes';
import { FolderListScreen } from '@/features/folder-browser/presentation/FolderListScreen';
import { FolderReceiptsScreen } from '@/features/folder-browser/presentation/FolderReceiptsScreen';

import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<FolderStackRoutes>();

export function FolderNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions('default')}>
      <Stack.Screen name="FolderList" component={FolderListScreen} />
      <Stack.Screen name="FolderReceipts" component={FolderReceiptsScreen} />
    </Stack.Navigator>
  );
}
