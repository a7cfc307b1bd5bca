import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { type Manifest, MANIFEST_NAME } from '@/features/backup/domain/format/manifest';

import { nodeCrypto } from '../../fakes/nodeCrypto';

export function editEntries(bytes: Uint8Array, edit: (entries: Unzipped) => Unzipped): Uint8Array {
  return zipSync(edit(unzipSync(bytes)));
}

export function readManifest(bytes: Uint8Array): Manifest {
  return JSON.parse(strFromU8(unzipSync(bytes)[MANIFEST_NAME] ?? new Uint8Array()));
}

export function editManifest(bytes: Uint8Array, changes: Partial<Manifest>): Uint8Array {
  const manifestBytes = strToU8(JSON.stringify({ ...readManifest(bytes), ...changes }));
  return editEntries(bytes, (entries) => ({ ...entries, [MANIFEST_NAME]: manifestBytes }));
}

/** Adds `content` as the last record file, with the correct size and hash. */
export async function appendRecordFile(bytes: Uint8Array, content: object): Promise<Uint8Array> {
  const path = 'records/appended.json';
  const fileBytes = strToU8(JSON.stringify(content));
  const recordFiles = [
    ...readManifest(bytes).recordFiles,
    { path, byteCount: fileBytes.length, sha256: await nodeCrypto.computeSha256(fileBytes) },
  ];
  const extendedBytes = editEntries(bytes, (entries) => ({ ...entries, [path]: fileBytes }));
  return editManifest(extendedBytes, { recordFiles });
}
