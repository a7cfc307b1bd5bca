import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import type { Receipt } from '@/core/records/receipt';
import { ProProvider } from '@/features/pro/presentation/ProProvider';
import { createBusinessReceipt, PRIVATE_FOLDER } from '@test/factories/figures';
import { createFiledReceipt, createReceipt } from '@test/factories/records';
import { corruptPartition } from '@test/faults/corruptStorage';
import { MISSING_FILE, openExportServices } from '@test/support/export/openExportServices';
import { listCacheUris } from '@test/support/listCacheUris';
import type { TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderComponent } from '@test/support/screens/renderComponent';

import { ExportScreen } from './ExportScreen';

function openProServices(receipts: Receipt[] = [createBusinessReceipt()]): Promise<TestServices> {
  return openExportServices({ receipts, deviceSettings: { proOwned: true } });
}

async function renderWithServices(services: TestServices): Promise<TestServices> {
  jest.spyOn(services.shareSheet, 'shareFile');
  await renderComponent(
    <ProProvider>
      <ExportScreen route={{ params: { year: 2026 } }} />
    </ProProvider>,
    { services },
  );
  return services;
}

async function renderScreen(receipts?: Receipt[]): Promise<TestServices> {
  return renderWithServices(await openProServices(receipts));
}

async function waitForSharedFile({ shareSheet }: TestServices, fileName: string): Promise<void> {
  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith(
      expect.stringContaining(fileName),
      expect.any(String),
    ),
  );
}

it('shares a PDF report of the chosen quarter', async () => {
  const services = await renderScreen();

  await pressControl('radio', 'Q3');
  await pressControl('radio', 'PDF report');
  await pressControl('button', 'Export PDF');

  await waitForSharedFile(services, 'Bonfolio-2026-Q3.pdf');
});

it('counts the receipts of a folder once it is checked', async () => {
  await renderScreen([createBusinessReceipt(), createFiledReceipt(PRIVATE_FOLDER)]);

  await pressControl('checkbox', 'Household, 1 receipt');

  expect(screen.getByText('2026 · 2 receipts')).toBeOnTheScreen();
});

it('disables the export of a period without records', async () => {
  await renderScreen();

  await pressControl('radio', 'Q1');

  expect(screen.getByRole('button', { name: 'Export ZIP' })).toBeDisabled();
});

it('warns of the receipts of the period that are still in the Inbox', async () => {
  await renderScreen([createReceipt(), createReceipt({ date: '2025-12-31' })]);

  expect(screen.getByRole('alert')).toHaveTextContent(
    '1 receipt is still in the Inbox and isn’t included.',
  );
});

it('disables images above the limit', async () => {
  await renderScreen(times(251, () => createBusinessReceipt(MISSING_FILE)));

  await pressControl('radio', 'PDF report');

  expect(screen.getByRole('switch', { name: /More than 250 receipts/ })).toBeDisabled();
});

it('names a missing file before the share sheet opens', async () => {
  const services = await renderScreen([createBusinessReceipt(MISSING_FILE)]);

  await pressControl('button', 'Export ZIP');

  expect(await screen.findByText('16 Aug · File is not on this device')).toBeOnTheScreen();
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

describe('with an unreadable partition', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderWithServices(
      await corruptPartition(await openProServices(), 'trips/aa'),
    );
  });

  it('warns that the export is incomplete', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/This export is incomplete/);
  });

  it('repeats the warning before the share sheet opens', async () => {
    await pressControl('button', 'Export ZIP');

    expect(
      await screen.findByRole('heading', { name: 'This export is incomplete' }),
    ).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

it('waits for a tap before sharing if the app was in the background', async () => {
  const services = await renderScreen();
  jest
    .spyOn(services.archiver, 'zipDirectory')
    .mockImplementation(async () => services.appLifecycle.changeState('background'));

  await pressControl('button', 'Export ZIP');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('says how much storage is missing', async () => {
  const services = await renderScreen();
  services.fileSystem.freeByteCount = 5_000_000;

  await pressControl('button', 'Export ZIP');

  expect(await screen.findByText(/Free up 15 MB/)).toBeOnTheScreen();
});

it('shares the archive after a retry', async () => {
  const services = await renderScreen();
  jest.spyOn(services.archiver, 'zipDirectory').mockRejectedValueOnce(new Error('EIO'));
  await pressControl('button', 'Export ZIP');
  await screen.findByText('The export didn’t finish');

  await pressControl('button', 'Retry');

  await waitForSharedFile(services, 'Bonfolio-2026.zip');
});

it('shares nothing after a cancellation', async () => {
  const services = await renderScreen();
  const zipDirectory = jest
    .spyOn(services.archiver, 'zipDirectory')
    .mockImplementation(
      (_directoryUri, _archiveUri, options) =>
        new Promise((resolve) => options?.signal?.addEventListener('abort', () => resolve())),
    );
  await pressControl('button', 'Export ZIP');
  await waitFor(() => expect(zipDirectory).toHaveBeenCalled());

  await pressControl('button', 'Cancel');

  await waitFor(() => expect(listCacheUris(services)).toEqual([]));
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});
