import { createIncomingFile } from '@test/factories/createIncomingFile';
import { openTestServices, type TestServices } from '@test/support/openTestServices';

import { startIncomingFileImport } from './startIncomingFileImport';

const listeners = { onResult: jest.fn(), onError: jest.fn() };
let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  services = await openTestServices();
});

describe('startIncomingFileImport', () => {
  it('imports files that were queued before the start, each with its source', async () => {
    const files = [
      await createIncomingFile(services, 'share'),
      await createIncomingFile(services, 'shortcut'),
    ];
    services.incomingFileSource.receiveFiles(files);

    startIncomingFileImport(services, listeners);
    await jest.runAllTimersAsync();

    expect(listeners.onResult.mock.calls).toMatchObject([
      [{ receipts: [{ source: 'share' }, { source: 'shortcut' }] }],
    ]);
  });

  it('reports an arrival and its unreadable files in one result', async () => {
    startIncomingFileImport(services, listeners);
    await jest.runAllTimersAsync();

    services.incomingFileSource.receiveFiles([await createIncomingFile(services)], ['remote.pdf']);
    await jest.runAllTimersAsync();

    expect(listeners.onResult.mock.calls).toMatchObject([
      [{ receipts: [{ source: 'share' }], failures: [{ file: { name: 'remote.pdf' } }] }],
    ]);
  });

  it('removes an unsupported file from the queue', async () => {
    const file = await createIncomingFile(services);
    await services.fileSystem.writeBytes(file.uri, new Uint8Array(10));
    services.incomingFileSource.receiveFiles([file]);

    startIncomingFileImport(services, listeners);
    await jest.runAllTimersAsync();

    expect(await services.incomingFileSource.listIncomingFiles()).toEqual([]);
  });

  it('imports a file on foreground after the disk was full', async () => {
    services.incomingFileSource.receiveFiles([await createIncomingFile(services)]);
    services.fileSystem.freeByteCount = 0;
    startIncomingFileImport(services, listeners);
    await jest.runAllTimersAsync();

    services.fileSystem.freeByteCount = 1_000_000;
    services.appLifecycle.changeState('active');
    await jest.runAllTimersAsync();

    expect(services.database.receipts.getRecords()).toHaveLength(1);
  });
});
