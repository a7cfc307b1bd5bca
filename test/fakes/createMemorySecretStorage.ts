import type { SecretStorage } from '@/infrastructure/services/storageServices';

export function createMemorySecretStorage(): SecretStorage {
  const secrets = new Map<string, string>();

  return {
    getSecret: async (key) => secrets.get(key) ?? null,

    async setSecret(key, value) {
      secrets.set(key, value);
    },

    async removeSecret(key) {
      secrets.delete(key);
    },
  };
}
