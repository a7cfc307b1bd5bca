import { fireEvent, screen } from '@testing-library/react-native';

import { createFolder } from '@test/factories/records';
import { createRentEntry } from '@test/factories/recurringRent';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderComponent } from '@test/support/screens/renderComponent';

import { RecurringEntriesScreen } from './RecurringEntriesScreen';

async function renderRentEntry(): Promise<void> {
  const recurringEntries = [createRentEntry(createFolder(), '2026-10-31')];
  await renderComponent(<RecurringEntriesScreen />, {
    services: await openTestServices({ recurringEntries }),
  });
}

async function enterAmount(text: string): Promise<void> {
  await renderRentEntry();
  await pressControl('button', /Rent/);
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
}

it('explains how to create the first entry', async () => {
  await renderComponent(<RecurringEntriesScreen />);

  expect(await screen.findByText(/set “Repeat”/)).toBeOnTheScreen();
});

it('shows the next date of an entry', async () => {
  await renderRentEntry();

  expect(await screen.findByText('Next on 31 Dec 2026')).toBeOnTheScreen();
});

it('changes the amount', async () => {
  await enterAmount('812,50');

  await pressControl('button', 'Save');

  expect(await screen.findByText('+€812.50')).toBeOnTheScreen();
});

it('refuses an amount of zero', async () => {
  await enterAmount('0');

  await pressControl('button', 'Save');

  expect(await screen.findByRole('alert', { name: /other than 0/ })).toBeOnTheScreen();
});

it('asks before it discards a typed amount', async () => {
  await enterAmount('800');

  await pressControl('button', 'Close');

  expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});

it('ends an entry after confirmation', async () => {
  await renderRentEntry();
  await pressControl('button', /Rent/);

  await pressControl('button', 'Stop repeating');
  await pressControl('button', 'Stop repeating');

  expect(await screen.findByText('Ended on 18 Dec 2026')).toBeOnTheScreen();
});
