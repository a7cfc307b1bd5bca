import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '@test/support/screens/renderComponent';

import { useToast } from './useToast';
import { ActionButton } from '../buttons/ActionButton';
import { ModalSheet } from '../sheets/ModalSheet';

function MoveButton({ onUndo }: { onUndo: () => void }): ReactElement {
  const { showSuccess } = useToast();
  return (
    <ActionButton
      label="Move"
      onPress={() => showSuccess('Moved', { label: 'Undo', onPress: onUndo })}
    />
  );
}

function createScreen(isSheetVisible: boolean): ReactElement {
  return (
    <>
      <MoveButton onUndo={jest.fn()} />
      <ModalSheet isVisible={isSheetVisible} title="Edit folder" />
    </>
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

it('hides the toast when a sheet opens', async () => {
  await renderComponent(createScreen(false));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Move' }));

  await screen.rerenderAsync(createScreen(true));

  expect(screen.queryByRole('alert')).toBeNull();
});
