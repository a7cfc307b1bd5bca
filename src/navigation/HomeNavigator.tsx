import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { HomeStackRoutes } from '@/core/routes';
import { OverviewScreen } from '@/features/dashboard/presentation/OverviewScreen';
import { SummaryScreen } from '@/features/summary/presentation/SummaryScreen';

import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<HomeStackRoutes>();

export function HomeNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions('default')}>
      <Stack.Screen name="Overview" component={OverviewScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
    </Stack.Navigator>
  );
}
