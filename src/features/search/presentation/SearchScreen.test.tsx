import { screen, userEvent } from '@testing-library/react-native';

import { createReceipt } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

beforeEach(async () => {
  const receipts = [
    createReceipt({ merchant: 'Café Núñez', grossAmount: 450 }),
    createReceipt({ merchant: 'Voltwerk', grossAmount: 42_900 }),
  ];
  await renderApp(await openTestServices({ receipts }));
  await pressControl('button', /Search/);
});

it('narrows the results while the user types', async () => {
  await userEvent.type(screen.getByRole('searchbox'), 'nunez');

  expect(screen.getByRole('heading', { name: '1 result' })).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await userEvent.type(screen.getByRole('searchbox'), 'xyz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('applies an amount filter', async () => {
  await pressControl('button', 'Filters');
  await userEvent.type(screen.getByLabelText('From'), '20');

  await pressControl('button', 'Show 1 result');

  expect(screen.getByRole('button', { name: /Voltwerk/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Café Núñez/ })).toBeNull();
});

it('explains a range whose maximum is below its minimum', async () => {
  await pressControl('button', 'Filters');

  await userEvent.type(screen.getByLabelText('From'), '20');
  await userEvent.type(screen.getByLabelText('To'), '5');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be lower/);
});
