import { screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
