import type { SecretStore } from '@/lib/device/secretStore';

import type { Database } from './database';

/** Call before writing a new secret: it is then purged unless `writeConnection` refers to it. */
export async function insertObsoleteSecret(database: Database, secretKey: string): Promise<void> {
  await database.query('INSERT INTO obsoleteSecrets VALUES (?)', [secretKey]);
}

/**
 * SQLite and secure storage share no transaction. The transaction that stops using a secret lists
 * its key, and this deletes the listed secrets afterwards. Never rejects: a key stays listed after
 * a failure, and the next call tries again.
 */
export async function purgeObsoleteSecrets(
  database: Database,
  secretStore: SecretStore,
): Promise<void> {
  try {
    const rows = await database.query<{ secretKey: string }>('SELECT * FROM obsoleteSecrets');
    for (const { secretKey } of rows) {
      await secretStore.deleteSecret(secretKey);
      await database.query('DELETE FROM obsoleteSecrets WHERE secretKey = ?', [secretKey]);
    }
  } catch {
    // The remaining keys stay listed.
  }
}
