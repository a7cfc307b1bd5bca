/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The Keychain or Keystore. Keys contain only letters, digits, `.`, `-` and `_`. */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/**
 * URIs are percent-encoded, and a directory's URI ends with `/`. Writing, copying and moving
 * create missing parent directories and replace an existing target. Only moving is atomic.
 */
export interface FileSystem {
  /** Changes between launches on iOS, so it is never stored. */
  documentDirectoryUri: string;
  /** The operating system may empty this directory. */
  cacheDirectoryUri: string;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  removeFile(uri: string): Promise<void>;
  /** Removes recursively. Does nothing if the directory does not exist. */
  removeDirectory(directoryUri: string): Promise<void>;
  /** Resolves with the decoded names of the files directly inside; none if it does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  getFreeByteCount(): Promise<number>;
}

/** Original files, addressed by their SHA-256. */
export interface MediaStore {
  put(hash: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with true only for a completely stored file. */
  has(hash: string): Promise<boolean>;
  /** Resolves with null if the store has no such file. */
  get(hash: string): Promise<Uint8Array | null>;
  remove(hash: string): Promise<void>;
}

export interface ArchiveEntry {
  path: string;
  uncompressedSize: number;
  isDirectory: boolean;
}

export interface ArchiveOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Streams ZIP archives from and to disk. */
export interface Archiver {
  /** Entry paths are relative to `directoryUri`. */
  zipDirectory(directoryUri: string, archiveUri: string, options?: ArchiveOptions): Promise<void>;
  unzipArchive(archiveUri: string, directoryUri: string, options?: ArchiveOptions): Promise<void>;
  /** Rejects if the file is not a complete ZIP archive. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
}
