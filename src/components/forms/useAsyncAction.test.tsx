import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '@test/support/screens/renderComponent';

import { useAsyncAction } from './useAsyncAction';
import { ActionButton } from '../buttons/ActionButton';

function SaveButton({ onSave }: { onSave: () => Promise<unknown> }): ReactElement {
  const [startSave] = useAsyncAction(onSave);
  return <ActionButton label="Save" onPress={startSave} />;
}

async function pressSave(): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

it('ignores a second call while the action is pending', async () => {
  const onSave = jest.fn(() => new Promise(() => {}));
  await renderComponent(<SaveButton onSave={onSave} />);

  await pressSave();
  await pressSave();

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('allows a retry after a rejection', async () => {
  const onSave = jest.fn().mockRejectedValue(new Error('EIO'));
  await renderComponent(<SaveButton onSave={onSave} />);

  await pressSave();
  await pressSave();

  expect(onSave).toHaveBeenCalledTimes(2);
});

it.each([
  ['EIO', 'Couldn’t save. Please try again.'],
  ['ENOSPC', 'Your device’s storage is full. Free up some space and try again.'],
])('explains a rejection with %s in a toast', async (errorCode, expectedMessage) => {
  await renderComponent(<SaveButton onSave={() => Promise.reject(new Error(errorCode))} />);

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
