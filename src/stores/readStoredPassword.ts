import type { Connection } from '@/domain/connection';
import type { SecretStore } from '@/lib/device/secretStore';

/** Null if it is missing or unreadable: Android throws for an entry whose key was lost. */
export function readStoredPassword(
  secretStore: SecretStore,
  { secretKey }: Connection,
): Promise<string | null> {
  return secretStore.readSecret(secretKey).catch(() => null);
}
