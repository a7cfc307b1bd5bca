import { screen } from '@testing-library/react-native';

import { saveReceiptWithOriginal } from '@test/factories/saveReceiptWithOriginal';
import {
  corruptOriginal,
  corruptPartition,
  corruptReceiptPartition,
} from '@test/faults/corruptStorage';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';
import { renderComponent } from '@test/support/screens/renderComponent';

import { DataCheckScreen } from './DataCheckScreen';

it('confirms intact data', async () => {
  const services = await openTestServices();
  await saveReceiptWithOriginal(services);
  await renderComponent(<DataCheckScreen />, { services });

  await pressControl('button', 'Start check');

  expect(await screen.findByRole('heading', { name: 'Everything is in order' })).toBeOnTheScreen();
});

it('opens the receipt of a damaged file', async () => {
  const services = await openTestServices();
  await corruptOriginal(services, (await saveReceiptWithOriginal(services)).fileHash);
  await renderApp(services);
  await pressControl('tab', /Settings/);
  await pressControl('button', /Check my data/);

  await pressControl('button', 'Start check');
  await pressControl('button', /Damaged/);

  expect(await screen.findByDisplayValue('Papeterie Sommerfeld')).toBeOnTheScreen();
});

it('leads from the banner about unreadable data to the recovery of its file', async () => {
  const services = await openTestServices();
  const { id } = await saveReceiptWithOriginal(services);
  await renderApp(await corruptReceiptPartition(services, id));

  await pressControl('button', 'Check');
  await pressControl('button', 'Start check');

  expect(await screen.findByText('1 file returned to your Inbox')).toBeOnTheScreen();
});

it('explains how to restore the records of an unreadable partition', async () => {
  const services = await corruptPartition(await openTestServices(), 'trips/aa');
  await renderComponent(<DataCheckScreen />, { services });

  await pressControl('button', 'Start check');

  expect(await screen.findByText(/reinstall the app, then restore both backups/)).toBeOnTheScreen();
});

it('states that a damaged file could not be restored from the NAS', async () => {
  const services = await openTestServices({ deviceSettings: { proOwned: true, syncMode: 'nas' } });
  await corruptOriginal(services, (await saveReceiptWithOriginal(services)).fileHash);
  await renderComponent(<DataCheckScreen />, { services });

  await pressControl('button', 'Start check');

  expect(await screen.findByText('Couldn’t restore from your NAS')).toBeOnTheScreen();
});
