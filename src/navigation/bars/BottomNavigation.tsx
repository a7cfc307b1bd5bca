import get from 'lodash/get';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import {
  BOTTOM_BAR_CONTENT_HEIGHT,
  useBottomBarHeight,
} from '@/components/layout/useBottomBarHeight';

import { BottomBarBackground } from './BottomBarBackground';
import { BottomTab } from './BottomTab';
import { SCAN_BUTTON_LAYOUT, ScanButton } from './ScanButton';
import { TabList } from './TabList';
import { type NavigationBarProps, useTabItems } from './useTabItems';

const { overhang } = SCAN_BUTTON_LAYOUT;

function isBarHidden({ state, descriptors }: NavigationBarProps): boolean {
  const focusedRoute = state.routes[state.index];
  const tabBarStyle = focusedRoute && descriptors[focusedRoute.key]?.options.tabBarStyle;
  return get(tabBarStyle, 'display') === 'none';
}

export function BottomNavigation(props: NavigationBarProps): ReactElement | null {
  const tabItems = useTabItems(props);
  const height = useBottomBarHeight() + overhang;

  if (isBarHidden(props)) return null;
  // The container overlaps the screen, so that the whole scan button is inside its touch bounds.
  return (
    <View pointerEvents="box-none" style={{ height, marginTop: -overhang }}>
      <BottomBarBackground height={height} />
      <Tabs>
        {tabItems.map((tabItem) => (
          <BottomTab key={tabItem.label} {...tabItem} />
        ))}
      </Tabs>
      <ScanButton onPress={props.onScanPress} />
    </View>
  );
}

const Tabs = styled(TabList)`
  height: ${BOTTOM_BAR_CONTENT_HEIGHT}px;
  flex-direction: row;
  margin: ${overhang}px 84px 0 8px;
`;
