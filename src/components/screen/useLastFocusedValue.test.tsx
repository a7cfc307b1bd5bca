import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Button } from 'react-native';

import { pressControl } from '@test/pressControl';
import { renderComponent } from '@test/renderComponent';

import { useLastFocusedValue } from './useLastFocusedValue';

interface ValueProps {
  value: { title: string };
}

const Stack = createNativeStackNavigator();

function FirstScreen({ value }: ValueProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      title={useLastFocusedValue(value).title}
      onPress={() => navigation.navigate('Search')}
    />
  );
}

function SecondScreen(): ReactElement {
  return <Button title="BACK" onPress={useNavigation().goBack} />;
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
  await renderComponent(<TestNavigator value={{ title: 'OLD' }} />);
  await pressControl('button', 'OLD');
  await screen.rerenderAsync(<TestNavigator value={{ title: 'NEW' }} />);
}

it('keeps the previous value while the screen is hidden', async () => {
  await changeValueWhileHidden();

  expect(screen.getByText('OLD', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('returns the new value once the screen is focused again', async () => {
  await changeValueWhileHidden();

  await pressControl('button', 'BACK');

  expect(screen.getByText('NEW')).toBeOnTheScreen();
});
