import sortBy from 'lodash/sortBy';

import { createJpegBytes } from '@test/factories/documentBytes';
import { addBusinessReceipt, openExportServices } from '@test/support/export/openExportServices';
import { runExport } from '@test/support/export/runExport';
import { listCacheUris } from '@test/support/listCacheUris';
import type { TestServices } from '@test/support/openTestServices';

import { EXPORT_FORMATS } from '../domain/exportOptions';

let services: TestServices;

beforeEach(async () => {
  services = await openExportServices();
  await addBusinessReceipt(services, createJpegBytes('first'));
  await addBusinessReceipt(services, createJpegBytes('second'));
});

it.each([
  ['zip', { type: 'year', year: 2026 }, 'Bonfolio-2026.zip'],
  ['pdf', { type: 'quarter', year: 2026, quarter: 3 }, 'Bonfolio-2026-Q3.pdf'],
] as const)('names the %s file of %j %s', async (format, period, expectedName) => {
  const { uri } = await runExport(services, { format, period });

  expect(uri.split('/').at(-1)).toBe(expectedName);
});

describe.each(EXPORT_FORMATS)('a %s export', (format) => {
  it('leaves only the exported file in the cache', async () => {
    const { uri } = await runExport(services, { format, hasImages: true });

    expect(listCacheUris(services)).toEqual([uri]);
  });

  it('reports progress that never decreases', async () => {
    const fractions: number[] = [];

    await runExport(services, {
      format,
      hasImages: true,
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual(sortBy(fractions));
  });

  it('rejects instead of skipping files when the disk becomes full', async () => {
    jest.spyOn(services.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(runExport(services, { format, hasImages: true })).rejects.toThrow('ENOSPC');
  });
});

it.each([
  ['zip', 'files'],
  ['zip', 'tables'],
  ['zip', 'archive'],
  ['pdf', 'files'],
  ['pdf', 'tables'],
] as const)(
  'leaves no file when a %s export is cancelled in the %s stage',
  async (format, cancelledStage) => {
    const controller = new AbortController();

    const exportPromise = runExport(services, {
      format,
      hasImages: true,
      signal: controller.signal,
      onProgress: ({ stage }) => stage === cancelledStage && controller.abort(),
    });

    await expect(exportPromise).rejects.toThrow('cancelled');
    expect(listCacheUris(services)).toEqual([]);
  },
);

it('removes a partial archive after a failure', async () => {
  jest
    .spyOn(services.archiver, 'zipDirectory')
    .mockImplementation(async (_directoryUri, archiveUri) => {
      await services.fileSystem.writeBytes(archiveUri, Buffer.from('PK'));
      throw new Error('EIO');
    });

  await expect(runExport(services)).rejects.toThrow('EIO');

  expect(listCacheUris(services)).toEqual([]);
});
