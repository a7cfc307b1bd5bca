import type { Receipt } from '@/core/records/receipt';
import { getReceipts } from '@/features/receipts/data/getReceipts';
import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createPickedPhotos } from '@test/factories/createPickedPhotos';
import { createJpegBytes, createPdfBytes } from '@test/factories/documentBytes';
import { createReceipt } from '@test/factories/records';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';

import { createRecognitionStore } from './createRecognitionStore';
import { importFiles } from './importFiles';

const PRINTED_TEXT = 'Papeterie Sommerfeld\n16.08.26\nSumme 23,80';
const onError = jest.fn();
let services: TestServices;

async function importPhotos(photoCount = 1): Promise<string[]> {
  const files = await createPickedPhotos(services, Array(photoCount).fill(PRINTED_TEXT));
  const { receipts } = await importFiles(services, files, { source: 'import' });
  return receipts.map((receipt) => receipt.id);
}

async function runRecognition(): Promise<ReturnType<typeof createRecognitionStore>> {
  const store = createRecognitionStore(services);
  store.getState().startRecognition(onError);
  await jest.runAllTimersAsync();
  return store;
}

function listStatuses(): Receipt['recognitionStatus'][] {
  return services.database.receipts
    .getRecords()
    .map((receipt) => receipt.recognitionStatus)
    .sort();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  services = await openTestServices();
});

describe('createRecognitionStore', () => {
  it('reads a receipt that is imported while it runs', async () => {
    await runRecognition();

    const receiptIds = await importPhotos();
    await jest.runAllTimersAsync();

    expect(getReceipts(services.database, receiptIds)).toMatchObject([
      { date: '2026-08-16', grossAmount: 2380 },
    ]);
  });

  it('resumes after a restart', async () => {
    await importPhotos(2);
    services = await reopenTestServices(services);

    await runRecognition();

    expect(listStatuses()).toEqual(['completed', 'completed']);
  });

  it('reads one file at a time', async () => {
    await importPhotos(2);
    const recognizeText = jest.spyOn(services.textRecognizer, 'recognizeText');
    recognizeText.mockReturnValueOnce(new Promise(() => {}));

    createRecognitionStore(services).getState().startRecognition(onError);
    await jest.advanceTimersByTimeAsync(1000);

    expect(recognizeText).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Decoding failed'))],
    ['never returns', () => new Promise<never>(() => {})],
  ])('reads the other files if the renderer %s for one', async (_description, renderImage) => {
    await importPhotos(3);
    jest.spyOn(services.documentRenderer, 'renderImage').mockImplementationOnce(renderImage);

    await runRecognition();

    expect(listStatuses()).toEqual(['completed', 'completed', 'failed']);
  });

  it.each([
    ['recognizer', () => jest.spyOn(services.textRecognizer, 'recognizeText')],
    ['write', () => jest.spyOn(services.keyValueStorage, 'multiSet')],
  ])('reads a receipt again on request after a failed %s call', async (_description, createSpy) => {
    const [receiptId = ''] = await importPhotos();
    createSpy().mockRejectedValueOnce(new Error('Failed'));
    const store = await runRecognition();

    await store.getState().retryRecognition(receiptId);
    await jest.runAllTimersAsync();

    expect(listStatuses()).toEqual(['completed']);
  });

  it('attempts each receipt once while writes fail', async () => {
    await importPhotos(2);
    jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('I/O error'));

    await runRecognition();

    expect(onError).toHaveBeenCalledTimes(2);
  });

  it('pauses at the first write to a full disk', async () => {
    await importPhotos(2);
    services.keyValueStorage.capacityByteCount = 0;

    await runRecognition();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports the pages read', async () => {
    const file = await createPickedFile(services, 'a.pdf', await createPdfBytes('One', 'Two'));
    await importFiles(services, [file], { source: 'import' });
    const store = createRecognitionStore(services);
    const progressValues: unknown[] = [];
    store.subscribe((state) => progressValues.push(state.progress));

    store.getState().startRecognition(onError);
    await jest.runAllTimersAsync();

    expect(progressValues).toEqual([
      null,
      { readPageCount: 1, pageCount: 2 },
      { readPageCount: 2, pageCount: 2 },
      null,
    ]);
  });

  it('leaves a receipt unchanged whose file is on another device', async () => {
    const receipt = createReceipt({
      recognitionStatus: 'pending',
      fileHash: 'a'.repeat(64),
      fileType: 'pdf',
    });
    services = await openTestServices({ receipts: [receipt] });

    await runRecognition();

    expect(services.database.receipts.getRecords()).toEqual([receipt]);
  });

  it('reads a pending receipt after a sync has downloaded its file', async () => {
    await importPhotos();
    const [fileHash = ''] = await services.mediaStore.listHashes();
    await services.mediaStore.remove(fileHash);
    await runRecognition();

    await services.mediaStore.put(fileHash, createJpegBytes(PRINTED_TEXT));
    await updateDeviceSettings(services.database, { lastSyncAt: 1 });
    await jest.runAllTimersAsync();

    expect(listStatuses()).toEqual(['completed']);
  });

  it('waits for onboarding', async () => {
    services = await reopenTestServices(createFakeServices());
    await importPhotos();

    await runRecognition();

    expect(listStatuses()).toEqual(['pending']);
  });
});
