import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Crypto } from '../services/deviceServices';

function formatHexadecimal(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const nativeCrypto: Crypto = {
  createUuid: () => randomUUID(),

  async computeSha256(bytes) {
    // The type of digest excludes SharedArrayBuffer, which the app never creates.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return formatHexadecimal(new Uint8Array(hash));
  },
};
