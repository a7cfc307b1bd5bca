import { screen } from '@testing-library/react-native';

import type { Receipt } from '@/core/records/receipt';
import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const FILE_HASH = 'a'.repeat(64);
const folder = createFolder();
const entry = createFiledReceipt(folder, { merchant: 'Hosting', date: '2026-08-10' });

async function openFromInbox(receipt: Receipt): Promise<TestServices> {
  const services = await openTestServices({ folders: [folder], receipts: [entry, receipt] });
  await renderApp(services);
  await pressControl('tab', /Inbox/);
  await pressControl('button', 'Compare');
  return services;
}

it('attaches an imported receipt to the matching entry', async () => {
  const services = await openFromInbox(createReceipt({ fileHash: FILE_HASH, fileType: 'pdf' }));

  await pressControl('button', 'Attach to that entry');
  await pressControl('button', 'Attach receipt');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  const { database } = await reopenTestServices(services);
  expect(database.receipts.getRecord(entry.id)?.fileHash).toBe(FILE_HASH);
});

it('explains why a generated receipt is in the Inbox', async () => {
  await openFromInbox(createReceipt({ source: 'recurring', merchant: 'Hosting' }));

  expect(
    await screen.findByText(/because “Hosting” \(10 Aug\) has the same total/),
  ).toBeOnTheScreen();
});
