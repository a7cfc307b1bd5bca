import { nativeCrypto } from './nativeCrypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, data: BufferSource) => crypto.subtle.digest(algorithm, data),
}));

it('formats a digest as zero-padded lower-case hexadecimal', async () => {
  const hash = await nativeCrypto.computeSha256(new TextEncoder().encode('abc'));

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
