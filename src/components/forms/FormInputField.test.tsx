import { zodResolver } from '@hookform/resolvers/zod';
import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renderComponent } from '@test/support/screens/renderComponent';

import { FormInputField } from './FormInputField';
import { ActionButton } from '../buttons/ActionButton';

const loginSchema = z.object({ password: z.string().min(1, 'required') });

function LoginForm({ onSubmit }: { onSubmit?: (password: string) => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(loginSchema),
  });
  return (
    <>
      <FormInputField
        control={control}
        name="password"
        label="Password"
        isPassword
        formatError={(errorCode) => `Password is ${errorCode}`}
      />
      <ActionButton label="Save" onPress={handleSubmit(({ password }) => onSubmit?.(password))} />
    </>
  );
}

it('submits the typed text', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<LoginForm onSubmit={onSubmit} />);

  await fireEventAsync.changeText(screen.getByLabelText('Password'), 'example');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith('example');
});

it('shows the formatted validation error', async () => {
  await renderComponent(<LoginForm />);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Password is required');
});

it('reveals a password on request', async () => {
  await renderComponent(<LoginForm />);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
