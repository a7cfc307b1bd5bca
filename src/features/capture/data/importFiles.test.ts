import times from 'lodash/times';

import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';
import { findLocalOriginal } from '@/features/receipts/data/files/findLocalOriginal';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createPickedPhotos } from '@test/factories/createPickedPhotos';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createMemoryFileSystem } from '@test/fakes/createMemoryFileSystem';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';

import { importFiles } from './importFiles';

const options = { source: 'import' } as const;
let services: TestServices;

beforeEach(async () => {
  services = await openTestServices();
});

describe('importFiles', () => {
  it('creates an inbox receipt that waits for recognition', async () => {
    await importFiles(services, await createPickedPhotos(services, ['A']), { source: 'camera' });

    expect(services.database.receipts.getRecords()).toMatchObject([
      { status: 'inbox', source: 'camera', recognitionStatus: 'pending' },
    ]);
  });

  it('detects the type from the content, not the name', async () => {
    const file = await createPickedFile(services, 'photo.png', createJpegBytes('A'));

    expect((await importFiles(services, [file], options)).receipts).toMatchObject([
      { fileType: 'jpeg' },
    ]);
  });

  it('keeps only the original, byte for byte', async () => {
    await importFiles(services, await createPickedPhotos(services, ['A']), options);

    expect([...services.fileSystem.files.values()]).toEqual([createJpegBytes('A')]);
  });

  it.each([
    ['empty', 0],
    ['unsupported', 100],
    ['tooLarge', MAX_FILE_SIZE_BYTES + 1],
  ])('names a file that is %s and adds the others', async (reason, byteCount) => {
    const invalidFile = await createPickedFile(services, 'bad.pdf', new Uint8Array(byteCount));
    const photos = await createPickedPhotos(services, ['A']);

    expect(await importFiles(services, [invalidFile, ...photos], options)).toMatchObject({
      receipts: [{ fileType: 'jpeg' }],
      failures: [{ reason, file: { name: 'bad.pdf' } }],
    });
  });

  it('does not read an oversized file', async () => {
    jest.spyOn(services.fileSystem, 'getFileSize').mockResolvedValue(2 ** 31);
    const readBytes = jest.spyOn(services.fileSystem, 'readBytes');

    await importFiles(services, await createPickedPhotos(services, ['A']), options);

    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that no longer exists as unreadable', async () => {
    const { failures } = await importFiles(
      services,
      [{ uri: 'file:///missing', name: 'a.pdf' }],
      options,
    );

    expect(failures).toMatchObject([{ reason: 'unreadable' }]);
  });

  it('reports progress after each file', async () => {
    const onProgress = jest.fn();

    await importFiles(services, await createPickedPhotos(services, ['A', 'B']), {
      ...options,
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });

  it('saves 200 files in 20 writes', async () => {
    const saveChanges = jest.spyOn(services.database, 'saveChanges');

    await importFiles(services, await createPickedPhotos(services, times(200, String)), options);

    expect(services.database.receipts.getRecords()).toHaveLength(200);
    expect(saveChanges).toHaveBeenCalledTimes(20);
  });

  it('leaves the original reachable after the app directory has moved', async () => {
    await importFiles(services, await createPickedPhotos(services, ['A']), options);
    const fileSystem = createMemoryFileSystem('file:///moved/');
    for (const [uri, bytes] of services.fileSystem.files) {
      fileSystem.files.set(uri.replace('/app/', '/moved/'), bytes);
    }
    const movedServices = await reopenTestServices({ ...services, fileSystem });

    const originals = await Promise.all(
      movedServices.database.receipts
        .getRecords()
        .map((receipt) => findLocalOriginal(movedServices, receipt)),
    );

    expect(originals).toMatchObject([{ uri: expect.stringContaining('file:///moved/') }]);
  });
});
