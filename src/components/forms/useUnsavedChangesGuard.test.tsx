import type { ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '@test/support/screens/renderComponent';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { ActionButton } from '../buttons/ActionButton';

const Stack = createNativeStackNavigator();

function StartScreen({ navigation }: NativeStackScreenProps<ParamListBase>): ReactElement {
  return <ActionButton label="Edit" onPress={() => navigation.navigate('Form')} />;
}

function DirtyFormScreen({ navigation }: NativeStackScreenProps<ParamListBase>): ReactElement {
  const { discardSheet, bypassGuard } = useUnsavedChangesGuard(true);
  return (
    <>
      <ActionButton label="Back" onPress={navigation.goBack} />
      <ActionButton label="Save" onPress={() => bypassGuard(navigation.goBack)} />
      {discardSheet}
    </>
  );
}

async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  await renderComponent(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Start" component={StartScreen} />
      <Stack.Screen name="Form" component={DirtyFormScreen} />
    </Stack.Navigator>,
  );
  await pressButton('Edit');
});

it('keeps the form when the user continues editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('removes the form when the user discards the changes', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button')).toHaveAccessibleName('Edit');
});

it('removes the form without confirmation inside bypassGuard', async () => {
  await pressButton('Save');

  expect(screen.getByRole('button')).toHaveAccessibleName('Edit');
});
