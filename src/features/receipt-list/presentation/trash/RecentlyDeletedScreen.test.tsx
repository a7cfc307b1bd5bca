import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createReceipt } from '@test/factories/records';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';
import { sendToBackground } from '@test/support/sendToBackground';

async function openTrash(elapsedDayCount = 1): Promise<TestServices> {
  const deletedAt = TEST_TIMESTAMP - elapsedDayCount * millisecondsInDay;
  const receipts = [createReceipt({ merchant: 'Taxi Nordstern', deletedAt })];
  const services = await openTestServices({ receipts });
  await renderApp(services);
  await pressControl('tab', /Settings/);
  await pressControl('button', /^Recently deleted/);
  return services;
}

describe('RecentlyDeletedScreen', () => {
  it('shows the remaining days', async () => {
    await openTrash(10);

    expect(await screen.findByText('20 days left')).toBeOnTheScreen();
  });

  it('updates the remaining days on foreground', async () => {
    const services = await openTrash(10);

    await act(async () => sendToBackground(services, millisecondsInDay));

    expect(await screen.findByText('19 days left')).toBeOnTheScreen();
  });

  it('is empty at the first launch after 30 days', async () => {
    await openTrash(30);

    expect(await screen.findByText('No deleted receipts')).toBeOnTheScreen();
  });

  it('restores a receipt', async () => {
    const services = await openTrash();

    await pressControl('button', /Taxi Nordstern/);
    await pressControl('button', 'Restore');
    await screen.findByText('1 receipt restored');

    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecords()).toMatchObject([{ deletedAt: null }]);
  });

  it('deletes a receipt permanently after a confirmation', async () => {
    const services = await openTrash();
    await pressControl('button', /Taxi Nordstern/);
    await pressControl('button', 'Delete permanently');
    await screen.findByText('Delete this receipt permanently?');

    await pressControl('button', 'Delete permanently');
    await screen.findByText('1 receipt deleted permanently');

    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecords()).toMatchObject([{ isPurged: true }]);
  });
});
