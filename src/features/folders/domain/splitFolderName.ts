import type { Folder } from '@/core/records/folder';

const NAME_WITH_SUFFIX = /^(.+) \(([^()]+)\)$/;

interface FolderNameParts {
  title: string;
  taxReference: string | null;
}

/** Separates the tax reference, such as `(EÜR)`, that ends the name of a default folder. */
export function splitFolderName({ name, taxPreset }: Folder): FolderNameParts {
  const match = taxPreset === null ? null : NAME_WITH_SUFFIX.exec(name);
  return { title: match?.[1] ?? name, taxReference: match?.[2] ?? null };
}
