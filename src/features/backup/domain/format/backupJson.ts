import { InvalidBackupError } from './InvalidBackupError';

export function encodeBackupJson(value: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Throws `InvalidBackupError` if `bytes` is not JSON or `parseValue` throws. */
export function decodeBackupJson<TValue>(
  bytes: Uint8Array,
  parseValue: (value: unknown) => TValue,
): TValue {
  try {
    return parseValue(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    if (cause instanceof InvalidBackupError) throw cause;
    throw new InvalidBackupError('damaged', 'bytes is not JSON of the expected schema', { cause });
  }
}
