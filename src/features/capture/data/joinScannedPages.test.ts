import { createPickedPhotos } from '@test/factories/createPickedPhotos';
import { readPrintedPages } from '@test/factories/documentBytes';
import { openTestServices, type TestServices } from '@test/support/openTestServices';

import { joinScannedPages } from './joinScannedPages';

function readAllFiles({ fileSystem }: TestServices): string[][] {
  return [...fileSystem.files.values()].map(readPrintedPages);
}

describe('joinScannedPages', () => {
  it('replaces the pages with one PDF in scan order', async () => {
    const services = await openTestServices();

    await joinScannedPages(services, await createPickedPhotos(services, ['One', 'Two', 'Three']));

    expect(readAllFiles(services)).toEqual([['One', 'Two', 'Three']]);
  });

  it('keeps the pages if the disk is full', async () => {
    const services = await openTestServices();
    const pages = await createPickedPhotos(services, ['One', 'Two']);
    services.fileSystem.freeByteCount = 500;

    await expect(joinScannedPages(services, pages)).rejects.toThrow('ENOSPC');

    expect(readAllFiles(services)).toEqual([['One'], ['Two']]);
  });
});
