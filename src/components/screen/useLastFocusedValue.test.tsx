import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { pressControl } from '@test/support/screens/pressControl';
import { renderComponent } from '@test/support/screens/renderComponent';

import { useLastFocusedValue } from './useLastFocusedValue';
import { LinkButton } from '../buttons/LinkButton';

interface ValueProps {
  value: { title: string };
}

const Stack = createNativeStackNavigator();

function FirstScreen({ value }: ValueProps): ReactElement {
  const navigation = useNavigation();
  return (
    <LinkButton
      label={useLastFocusedValue(value).title}
      onPress={() => navigation.navigate('Search')}
    />
  );
}

function SecondScreen(): ReactElement {
  return <LinkButton label="Back" onPress={useNavigation().goBack} />;
}

function TestNavigator({ value }: ValueProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Dashboard">{() => <FirstScreen value={value} />}</Stack.Screen>
      <Stack.Screen name="Search" component={SecondScreen} />
    </Stack.Navigator>
  );
}

async function changeValueWhileHidden(): Promise<void> {
  await renderComponent(<TestNavigator value={{ title: 'Old' }} />);
  await pressControl('button', 'Old');
  await screen.rerenderAsync(<TestNavigator value={{ title: 'New' }} />);
}

it('keeps the previous value while the screen is hidden', async () => {
  await changeValueWhileHidden();

  expect(screen.getByText('Old', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('returns the new value once the screen is focused again', async () => {
  await changeValueWhileHidden();

  await pressControl('button', 'Back');

  expect(screen.getByText('New')).toBeOnTheScreen();
});
