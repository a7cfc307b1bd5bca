import { unzipSync } from 'fflate';
import Papa from 'papaparse';

interface Archive {
  paths: string[];
  readFile(path: string): Buffer;
  /** Returns each row's cells by column title. */
  readCsvRows(path: string): Record<string, string>[];
}

export function readArchive(bytes: Uint8Array): Archive {
  const entries = unzipSync(bytes);

  function readFile(path: string): Buffer {
    const entry = entries[path];
    if (!entry) throw new Error(`The archive has no entry with path ${path}`);
    return Buffer.from(entry);
  }

  return {
    paths: Object.keys(entries).sort(),
    readFile,
    readCsvRows: (path) =>
      Papa.parse<Record<string, string>>(readFile(path).toString(), {
        header: true,
        skipEmptyLines: true,
      }).data,
  };
}
