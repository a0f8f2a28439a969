import type { SecretStore } from '@/lib/device/secretStore';

/** A browser has no keychain. The preview reaches only the fake server, so it holds test logins. */
export const browserSecretStore: SecretStore = {
  readSecret: async (key) => localStorage.getItem(key),
  writeSecret: async (key, secret) => localStorage.setItem(key, secret),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
