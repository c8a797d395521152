import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/services/ports';

/** Keeps the token out of backups that are restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  readSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
