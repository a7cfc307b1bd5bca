import { screen, waitFor } from '@testing-library/react-native';

import { createJpegBytes } from '@test/factories/documentBytes';
import { addBusinessReceipt, openExportServices } from '@test/support/export/openExportServices';
import { readArchive } from '@test/support/export/readArchive';
import type { TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

async function pressExportWithoutPro(): Promise<TestServices> {
  const services = await openExportServices();
  await addBusinessReceipt(services, createJpegBytes('receipt'));
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Export/);
  return services;
}

it('opens the purchase sheet instead of the export without Pro', async () => {
  await pressExportWithoutPro();

  expect(await screen.findByRole('heading', { name: 'Bonfolio Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('Export ZIP', { includeHiddenElements: true })).toBeNull();
});

it('passes a ZIP archive to the share sheet after the purchase', async () => {
  const services = await pressExportWithoutPro();
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

  await pressControl('button', 'Unlock for €24.99');
  await pressControl('button', 'Export ZIP');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.any(String), 'application/zip'),
  );
  const [uri = ''] = shareFile.mock.lastCall ?? [];
  expect(readArchive(await services.fileSystem.readBytes(uri)).paths).toEqual([
    'Operating-expenses/2026-08-16_Papeterie-Sommerfeld_119.00.jpg',
    'receipts.csv',
    'summary.pdf',
    'trips.csv',
  ]);
});
