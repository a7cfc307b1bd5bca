import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStorage } from '../services/storageServices';

export const nativeSecretStorage: SecretStorage = {
  getSecret: getItemAsync,
  setSecret: setItemAsync,
  removeSecret: deleteItemAsync,
};
