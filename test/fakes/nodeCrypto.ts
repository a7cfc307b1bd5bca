import { createHash, randomUUID } from 'node:crypto';

import type { Crypto } from '@/infrastructure/services/deviceServices';

export const nodeCrypto: Crypto = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
