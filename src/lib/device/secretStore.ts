import * as SecureStore from 'expo-secure-store';

export interface SecretStore {
  /** Null if the entry is missing, as after restoring a backup on another phone. */
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

// Keeps passwords out of backups that are restored on another device.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  readSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeSecret: (key, secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
