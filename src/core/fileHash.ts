import { fileHashSchema } from './records/fields';

export function isFileHash(text: string): boolean {
  return fileHashSchema.safeParse(text).success;
}

/** Call before `hash` becomes part of a path. */
export function assertFileHash(hash: string): void {
  if (!isFileHash(hash)) throw new TypeError(`hash is "${hash}"; expected 64 hexadecimal digits`);
}
