import { screen, waitFor } from '@testing-library/react-native';

import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';
import type { Receipt } from '@/core/records/receipt';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createPickedPhotos } from '@test/factories/createPickedPhotos';
import { createFolder } from '@test/factories/records';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const PAGE_TEXTS = ['Hofladen Weber\n16.08.26', 'Honig 8,90\nEier 3,50', 'Summe 12,40'];
const TRUNCATED_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0);

let services: TestServices;

beforeEach(async () => {
  services = await openTestServices({
    folders: [createFolder({ name: 'Household', area: 'private' })],
  });
  await renderApp(services);
});

async function scanPages(printedTexts: string[]): Promise<void> {
  const pages = await createPickedPhotos(services, printedTexts);
  jest.spyOn(services.documentScanner, 'scanPages').mockResolvedValue(pages);
  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Scan with camera/);
}

async function importDocuments(files: PickedFile[]): Promise<void> {
  jest.spyOn(services.filePicker, 'pickDocuments').mockResolvedValue(files);
  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Import file/);
}

async function readStoredReceipts(): Promise<readonly Receipt[]> {
  return (await reopenTestServices(services)).database.receipts.getRecords();
}

function failNextFileWrite(): void {
  jest.spyOn(services.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('I/O error'));
}

describe('a scan', () => {
  it('preselects the folder in which it started', async () => {
    await pressControl('tab', /Folders/);
    await pressControl('button', /Household/);

    await scanPages(['Summe 12,40']);

    expect(await screen.findAllByRole('button', { name: /^Folder.*Household/ })).not.toEqual([]);
  });

  it('opens the editor before recognition has finished', async () => {
    jest.spyOn(services.documentRenderer, 'renderImage').mockReturnValue(new Promise(() => {}));
    await scanPages(['Summe 12,40']);

    await pressControl('button', 'Enter details myself');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('');
  });
});

describe('a scan of several pages', () => {
  beforeEach(() => scanPages(PAGE_TEXTS));

  it('becomes one receipt with the values of all pages', async () => {
    await pressControl('button', /^One receipt/);
    await screen.findByLabelText('Total');

    expect(await readStoredReceipts()).toMatchObject([
      { merchant: 'Hofladen Weber', grossAmount: 1240, fileType: 'pdf', source: 'camera' },
    ]);
  });

  it('becomes one receipt per page', async () => {
    await pressControl('button', /^3 separate receipts/);

    expect(await screen.findByRole('alert', { name: '3 receipts added' })).toBeOnTheScreen();
  });

  it('keeps its pages if the user dismisses the question but does not discard them', async () => {
    await pressControl('button', 'Close');
    await pressControl('button', 'Keep scan');

    expect(screen.getAllByLabelText(/^Page \d/)).toHaveLength(3);
  });

  it('keeps its pages if joining fails', async () => {
    failNextFileWrite();

    await pressControl('button', /^One receipt/);
    await screen.findByRole('alert', { name: /Couldn’t join the pages/ });

    expect(screen.getAllByLabelText(/^Page \d/)).toHaveLength(3);
  });

  it('asks before discarding a page that could not be saved', async () => {
    failNextFileWrite();
    await pressControl('button', /^3 separate receipts/);
    await screen.findByRole('heading', { name: 'This file couldn’t be saved' });

    await pressControl('button', 'Close');

    expect(screen.getByRole('heading', { name: 'Discard this scan?' })).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('adds a file that cannot be converted, and marks it as not read', async () => {
    const files = await createPickedPhotos(services, [
      'Summe 1,00',
      'Summe 2,00',
      'Summe 4,00',
      'Summe 5,00',
    ]);
    files.splice(2, 0, await createPickedFile(services, 'truncated.jpg', TRUNCATED_JPEG_BYTES));

    await importDocuments(files);
    await screen.findByRole('alert', { name: '5 receipts added' });
    await waitFor(() => expect(screen.queryAllByText('Reading…')).toEqual([]));

    expect(screen.getAllByText('Not read')).toHaveLength(1);
  });

  it.each([
    ['This file is too large', MAX_FILE_SIZE_BYTES + 1],
    ['This file is empty', 0],
    ['This file type isn’t supported', 10],
  ])('names a rejected file with "%s" and adds the other', async (expectedTitle, byteCount) => {
    const rejectedFile = await createPickedFile(services, 'lease.pdf', new Uint8Array(byteCount));

    await importDocuments([rejectedFile, ...(await createPickedPhotos(services, ['Summe 1,00']))]);

    expect(await screen.findByLabelText(expectedTitle)).toHaveTextContent(
      /1 receipt added.*lease\.pdf/,
    );
  });

  it('adds a file on Retry after a failed write', async () => {
    const files = await createPickedPhotos(services, ['Summe 12,40']);
    failNextFileWrite();
    await importDocuments(files);

    await pressControl('button', 'Retry');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('12.40');
  });

  it('returns to the screen if the picker is cancelled', async () => {
    await importDocuments([]);

    expect(await screen.findByRole('heading', { name: 'No receipts yet' })).toBeOnTheScreen();
  });
});
