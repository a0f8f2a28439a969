import type { SecretStore } from '@/lib/device/secretStore';

export class FakeSecretStore implements SecretStore {
  readonly secrets = new Map<string, string>();

  async readSecret(key: string) {
    return this.secrets.get(key) ?? null;
  }

  async writeSecret(key: string, secret: string) {
    // expo-secure-store has the same restriction.
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
    this.secrets.set(key, secret);
  }

  async deleteSecret(key: string) {
    this.secrets.delete(key);
  }
}
