import { z } from 'zod';

import { FILE_FORMATS, MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';
import { fileHashSchema, timestampSchema } from '@/core/records/fields';
import type { FileType } from '@/core/records/receipt';

import { decodeBackupJson } from './backupJson';
import { BACKUP_FORMAT_VERSION } from './backupMigrations';
import { InvalidBackupError } from './InvalidBackupError';

/** The same in every format version, so that an entry list identifies a backup. */
export const MANIFEST_NAME = 'bonfolio-manifest.json';

/** A JSON file is read into memory whole. */
export const MAX_JSON_BYTE_COUNT = 64 * 1024 * 1024;

const MAX_DATE_TIMESTAMP = Date.UTC(9999, 0);

const recordFileSchema = z.object({
  path: z.string().regex(/^records\/[\w-]+\.json$/),
  byteCount: z.int().nonnegative().max(MAX_JSON_BYTE_COUNT),
  sha256: fileHashSchema,
});

const originalSchema = recordFileSchema.extend({
  path: z.string().regex(/^originals\/[0-9a-f]{64}\.[a-z]+$/),
  byteCount: z.int().nonnegative().max(MAX_FILE_SIZE_BYTES),
});

const manifestSchema = z.object({
  formatVersion: z.int().positive(),
  createdAt: timestampSchema.max(MAX_DATE_TIMESTAMP),
  recordFiles: z.array(recordFileSchema),
  originals: z.array(originalSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = z.infer<typeof recordFileSchema>;

/** The extension lets the user open an original without the app. */
export function getOriginalPath(fileHash: string, fileType: FileType): string {
  return `originals/${fileHash}.${FILE_FORMATS[fileType].extension}`;
}

export function parseManifest(bytes: Uint8Array): Manifest {
  return decodeBackupJson(bytes, (value) => {
    // The version is read first, because a newer manifest may have other fields.
    const { formatVersion } = manifestSchema.pick({ formatVersion: true }).parse(value);
    if (formatVersion > BACKUP_FORMAT_VERSION) {
      const message = `formatVersion is ${formatVersion}; the maximum is ${BACKUP_FORMAT_VERSION}`;
      throw new InvalidBackupError('newerVersion', message);
    }
    return manifestSchema.parse(value);
  });
}
