import { createRecognitionStore } from '@/features/capture/data/createRecognitionStore';
import { resetFailedRecognition } from '@/features/capture/data/recognizeReceipt';
import { createPreviewCache } from '@/features/receipts/data/rendering/createPreviewCache';
import type { PreviewRequest } from '@/features/receipts/data/rendering/previewFiles';

import { createJpegBytes } from '../factories/documentBytes';
import { createReceipt } from '../factories/records';
import { storeOriginal } from '../factories/storeOriginal';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '../support/openTestServices';

const receipt = createReceipt({ recognitionStatus: 'pending', grossAmount: null });
let device: TestServices;
let previewRequest: PreviewRequest;

function startRecognition(services: TestServices): void {
  createRecognitionStore(services).getState().startRecognition(jest.fn());
}

function startPreview(services: TestServices): void {
  void createPreviewCache(services).loadPreview(previewRequest);
}

/** Launches the app `launchCount` times. Each launch ends inside the renderer, as a crash does. */
async function simulateRendererCrashes(
  launchCount: number,
  startOperation: (services: TestServices) => void,
): Promise<void> {
  const renderImage = (): Promise<never> => new Promise(() => {});
  const documentRenderer = { ...device.documentRenderer, renderImage };
  for (let launchIndex = 0; launchIndex < launchCount; launchIndex++) {
    startOperation(await reopenTestServices({ ...device, documentRenderer }));
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await openTestServices();
  const file = await storeOriginal(device, createJpegBytes('Summe 23,80'));
  await device.database.saveChanges(() => ({ receipts: [{ ...receipt, ...file }] }));
  previewRequest = { ...file, size: 'thumbnail', pageIndex: 0 };
});

describe('recognition', () => {
  it.each([
    [1, 'completed'],
    [2, 'failed'],
  ])('after %i crashed launches ends as %s', async (launchCount, expectedStatus) => {
    await simulateRendererCrashes(launchCount, startRecognition);

    startRecognition(device);
    await jest.runAllTimersAsync();

    expect(device.database.receipts.getRecord(receipt.id)?.recognitionStatus).toBe(expectedStatus);
  });

  it('reads the file again when the user retries it', async () => {
    await simulateRendererCrashes(2, startRecognition);
    startRecognition(device);
    await jest.runAllTimersAsync();

    await resetFailedRecognition(device, receipt.id);
    await jest.runAllTimersAsync();

    expect(device.database.receipts.getRecord(receipt.id)?.grossAmount).toBe(2380);
  });
});

describe('a thumbnail', () => {
  it.each([
    [1, 'ready'],
    [2, 'unrenderable'],
  ])('after %i crashed launches is %s', async (launchCount, expectedKind) => {
    await simulateRendererCrashes(launchCount, startPreview);

    const preview = await createPreviewCache(device).loadPreview(previewRequest);

    expect(preview.kind).toBe(expectedKind);
  });
});
