import { createRecognitionStore } from '@/features/capture/data/createRecognitionStore';
import { importFiles } from '@/features/capture/data/importFiles';
import { listRetryableFiles } from '@/features/capture/data/importResult';
import { startIncomingFileImport } from '@/features/capture/data/startIncomingFileImport';

import { FAULT_MODES } from './injectFault';
import { listMissingFileHashes } from './listMissingFileHashes';
import { runWithEachFault } from './runWithEachFault';
import { createIncomingFile } from '../factories/createIncomingFile';
import { createPickedPhotos } from '../factories/createPickedPhotos';
import { openTestServices, type TestServices } from '../support/openTestServices';

async function importPhotos(services: TestServices): ReturnType<typeof importFiles> {
  const files = await createPickedPhotos(services, ['Summe 23,80', 'Total 23,80']);
  return importFiles(services, files, { source: 'import' });
}

async function drainIncomingFiles(services: TestServices): Promise<void> {
  const { stopImport } = startIncomingFileImport(services, {
    onResult: jest.fn(),
    onError: jest.fn(),
  });
  await jest.runAllTimersAsync();
  stopImport();
}

async function runRecognition(services: TestServices): Promise<void> {
  const stopRecognition = createRecognitionStore(services).getState().startRecognition(jest.fn());
  await jest.runAllTimersAsync();
  stopRecognition();
}

beforeEach(() => jest.useFakeTimers());

describe.each(FAULT_MODES)('after a %s at any write', (mode) => {
  const importScenario = { openServices: openTestServices, runOperation: importPhotos };

  it('every imported receipt has its file', async () => {
    for (const { services } of await runWithEachFault(mode, importScenario)) {
      expect(await listMissingFileHashes(services)).toEqual([]);
    }
  });

  it('every file is either a confirmed receipt or can be imported again', async () => {
    for (const { services, outcome } of await runWithEachFault(mode, importScenario)) {
      // The fault occurred in the picker, before the import.
      if (outcome.status === 'rejected') continue;

      await importFiles(services, listRetryableFiles(outcome.value), { source: 'import' });

      expect(services.database.receipts.getRecords()).toHaveLength(2);
    }
  });

  it('each shared file becomes exactly one receipt', async () => {
    const runs = await runWithEachFault(mode, {
      async openServices() {
        const services = await openTestServices();
        const files = [await createIncomingFile(services), await createIncomingFile(services)];
        services.incomingFileSource.receiveFiles(files);
        return services;
      },
      runOperation: drainIncomingFiles,
    });

    for (const { services } of runs) {
      await drainIncomingFiles(services);

      expect(services.database.receipts.getRecords()).toHaveLength(2);
      expect(await services.incomingFileSource.listIncomingFiles()).toEqual([]);
    }
  });

  it('recognition completes after a restart or a retry', async () => {
    const runs = await runWithEachFault(mode, {
      async openServices() {
        const services = await openTestServices();
        await importPhotos(services);
        return services;
      },
      runOperation: runRecognition,
    });

    for (const { services } of runs) {
      const { receipts } = services.database;
      const { retryRecognition } = createRecognitionStore(services).getState();
      for (const { id } of receipts.getRecords()) await retryRecognition(id);
      await runRecognition(services);

      expect(receipts.getRecords()).toMatchObject([{ grossAmount: 2380 }, { grossAmount: 2380 }]);
    }
  });
});
