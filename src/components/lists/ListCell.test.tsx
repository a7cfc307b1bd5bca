import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

function renderCell(onLayout: () => void): () => void {
  render(<ListCell accessible role="listitem" onLayout={onLayout} />);
  return screen.getByRole('listitem').props.onLayout;
}

it('sends a late layout event to the handler of the recycled cell', () => {
  const [handlePreviousLayout, handleCurrentLayout] = [jest.fn(), jest.fn()];
  const sendLateEvent = renderCell(handlePreviousLayout);
  screen.rerender(<ListCell onLayout={handleCurrentLayout} />);

  sendLateEvent();

  expect(handlePreviousLayout).not.toHaveBeenCalled();
  expect(handleCurrentLayout).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after the cell was removed', () => {
  const handleLayout = jest.fn();
  const sendLateEvent = renderCell(handleLayout);
  screen.unmount();

  sendLateEvent();

  expect(handleLayout).not.toHaveBeenCalled();
});
