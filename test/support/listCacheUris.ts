import type { FakeServices } from '../fakes/createFakeServices';

export function listCacheUris({ fileSystem }: FakeServices): string[] {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(fileSystem.cacheDirectoryUri));
}
