import type { SqlConnection } from './database';

/** The script at index n migrates schema version n to n + 1. Released scripts never change. */
const MIGRATIONS = [
  `CREATE TABLE connections (
     id TEXT PRIMARY KEY,
     label TEXT NOT NULL,
     host TEXT NOT NULL,
     port INTEGER,
     username TEXT NOT NULL,
     secretKey TEXT NOT NULL,
     certificateFingerprint TEXT,
     isDefault INTEGER NOT NULL,
     createdAt INTEGER NOT NULL,
     lastUsedAt INTEGER,
     lastServerRoomId TEXT
   );
   CREATE TABLE obsoleteSecrets (secretKey TEXT PRIMARY KEY);
   CREATE TABLE rooms (
     connectionId TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
     serverRoomId TEXT NOT NULL,
     name TEXT NOT NULL,
     building TEXT,
     computerCount INTEGER NOT NULL,
     fetchedAt INTEGER NOT NULL,
     PRIMARY KEY (connectionId, serverRoomId)
   );
   CREATE TABLE actionLog (
     sequence INTEGER PRIMARY KEY,
     id TEXT NOT NULL,
     connectionId TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
     roomName TEXT NOT NULL,
     scope TEXT NOT NULL,
     targetCount INTEGER NOT NULL,
     action TEXT NOT NULL,
     result TEXT NOT NULL,
     failedNames TEXT NOT NULL,
     skippedCount INTEGER NOT NULL,
     alreadyOnCount INTEGER NOT NULL,
     errorKind TEXT,
     at INTEGER NOT NULL
   );
   CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

/** The database was written by a later release. */
export class SchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(`Unsupported schemaVersion ${schemaVersion}, expected at most ${MIGRATIONS.length}`);
  }
}

/** Each migration is one transaction, so a failure leaves the previous version intact. */
export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  await sql.execAsync('PRAGMA foreign_keys = ON');
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new SchemaVersionError(schemaVersion);

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
