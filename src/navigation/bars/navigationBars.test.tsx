import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { type ComponentType, type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { useHiddenBottomBar } from '@/components/screen/useHiddenBottomBar';
import { renderComponent } from '@test/support/screens/renderComponent';

import { BottomNavigation } from './BottomNavigation';
import { NavigationSidebar } from './NavigationSidebar';
import type { NavigationBarProps } from './useTabItems';

const Tabs = createBottomTabNavigator();

function SelectableScreen(): ReactElement {
  const [isSelecting, setIsSelecting] = useState(false);
  useHiddenBottomBar(isSelecting);
  return <ActionButton label="Select" onPress={() => setIsSelecting(true)} />;
}

async function renderTabs(
  Bar: ComponentType<NavigationBarProps>,
  barProps: Partial<NavigationBarProps> = {},
): Promise<void> {
  await renderComponent(
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <Bar {...props} inboxCount={0} onScanPress={jest.fn()} {...barProps} />}
    >
      <Tabs.Screen name="Home" component={SelectableScreen} />
      <Tabs.Screen name="Inbox" component={SelectableScreen} />
    </Tabs.Navigator>,
  );
}

describe.each([
  ['BottomNavigation', BottomNavigation],
  ['NavigationSidebar', NavigationSidebar],
])('%s', (_name, Bar) => {
  it('selects the pressed tab', async () => {
    await renderTabs(Bar);

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Inbox' }));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Inbox');
  });

  it.each([
    [99, '99'],
    [100, '99+'],
  ])('shows an inbox count of %d as %s', async (inboxCount, expectedText) => {
    await renderTabs(Bar, { inboxCount });

    const inboxTab = screen.getByRole('tab', { name: 'Inbox' });

    expect(within(inboxTab).getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a press on the scan button', async () => {
    const onScanPress = jest.fn();
    await renderTabs(Bar, { onScanPress });

    await fireEventAsync.press(screen.getByRole('button', { name: 'Add receipt' }));

    expect(onScanPress).toHaveBeenCalledTimes(1);
  });
});

it('hides the bottom bar at the request of the focused screen', async () => {
  await renderTabs(BottomNavigation);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Select' }));

  expect(screen.queryAllByRole('tab')).toEqual([]);
});
