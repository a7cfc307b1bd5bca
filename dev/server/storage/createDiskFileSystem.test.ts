import { createTestDirectory } from '@test/support/createTestDirectory';

import { createDiskFileSystem } from './createDiskFileSystem';

const ROOT_URI = 'file:///app/';
const BYTES = Uint8Array.of(1, 2, 3);

describe('createDiskFileSystem', () => {
  it('creates the parent directories of a moved file', async () => {
    const fileSystem = createDiskFileSystem(createTestDirectory(), ROOT_URI);
    await fileSystem.writeBytes('file:///app/source', BYTES);

    await fileSystem.moveFile('file:///app/source', 'file:///app/a/b/target');

    expect(await fileSystem.readBytes('file:///app/a/b/target')).toEqual(BYTES);
  });

  it('lists decoded file names without directories', async () => {
    const fileSystem = createDiskFileSystem(createTestDirectory(), ROOT_URI);
    await fileSystem.writeBytes('file:///app/a/50%25%20%231', BYTES);
    await fileSystem.writeBytes('file:///app/a/b/nested', BYTES);

    expect(await fileSystem.listFileNames('file:///app/a/')).toEqual(['50% #1']);
  });

  it('reports no size for a missing file', async () => {
    const fileSystem = createDiskFileSystem(createTestDirectory(), ROOT_URI);

    expect(await fileSystem.getFileSize('file:///app/missing')).toBeNull();
  });

  it.each(['file:///other/file', 'file:///app/../file', 'file:///app/%2E%2E%2Ffile'])(
    'rejects %s as outside the root directory',
    async (uri) => {
      const fileSystem = createDiskFileSystem(createTestDirectory(), ROOT_URI);

      await expect(fileSystem.writeBytes(uri, BYTES)).rejects.toThrow('is outside');
    },
  );
});
