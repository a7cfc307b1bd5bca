import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '@test/support/screens/renderComponent';

import { useToast } from './useToast';
import { ActionButton } from '../buttons/ActionButton';

function MoveButton({ onUndo }: { onUndo: () => void }): ReactElement {
  const { showSuccess } = useToast();
  return (
    <ActionButton
      label="Move"
      onPress={() => showSuccess('Moved', { label: 'Undo', onPress: onUndo })}
    />
  );
}

async function moveAndUndo(onUndo: () => void): Promise<void> {
  await renderComponent(<MoveButton onUndo={onUndo} />);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Move' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Undo' }));
}

it('runs the action of a toast', async () => {
  const onUndo = jest.fn();

  await moveAndUndo(onUndo);

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('hides the toast after its action', async () => {
  await moveAndUndo(jest.fn());

  expect(screen.queryByRole('alert')).toBeNull();
});
