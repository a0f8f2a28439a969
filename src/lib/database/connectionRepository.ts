import type { Connection } from '@/domain/connection';

import type { Database } from './database';

type ConnectionRow = Omit<Connection, 'isDefault'> & { isDefault: number };

export async function readConnections(database: Database): Promise<Connection[]> {
  const rows = await database.query<ConnectionRow>('SELECT * FROM connections ORDER BY rowid');
  return rows.map((row) => ({ ...row, isDefault: row.isDefault === 1 }));
}

/** Inserts or updates. A replaced secret becomes obsolete; another server's rooms are dropped. */
export function writeConnection(database: Database, connection: Connection): Promise<void> {
  const { id, host, port, secretKey } = connection;
  return database.runTransaction(async (sql) => {
    await sql.runAsync(
      'INSERT INTO obsoleteSecrets SELECT secretKey FROM connections WHERE id = ? AND secretKey <> ?',
      [id, secretKey],
    );
    await sql.runAsync('DELETE FROM obsoleteSecrets WHERE secretKey = ?', [secretKey]);
    await sql.runAsync(
      `DELETE FROM rooms WHERE connectionId IN
         (SELECT id FROM connections WHERE id = ? AND (host <> ? OR port IS NOT ?))`,
      [id, host, port],
    );
    await sql.runAsync(
      `INSERT INTO connections (id, label, host, port, username, secretKey, certificateFingerprint,
         isDefault, createdAt, lastUsedAt, lastServerRoomId)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET label = excluded.label, host = excluded.host,
         port = excluded.port, username = excluded.username, secretKey = excluded.secretKey,
         certificateFingerprint = excluded.certificateFingerprint,
         lastServerRoomId = excluded.lastServerRoomId`,
      [
        id,
        connection.label,
        host,
        port,
        connection.username,
        secretKey,
        connection.certificateFingerprint,
        Number(connection.isDefault),
        connection.createdAt,
        connection.lastUsedAt,
        connection.lastServerRoomId,
      ],
    );
  });
}

/** Its rooms and log entries cascade, and `nextDefaultId` becomes the default. */
export function deleteConnection(
  database: Database,
  id: string,
  nextDefaultId: string | null,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    await sql.runAsync(
      'INSERT INTO obsoleteSecrets SELECT secretKey FROM connections WHERE id = ?',
      [id],
    );
    await sql.runAsync('DELETE FROM connections WHERE id = ?', [id]);
    await sql.runAsync('UPDATE connections SET isDefault = (id IS ?)', [nextDefaultId]);
  });
}

export async function writeDefaultConnection(database: Database, id: string): Promise<void> {
  await database.query('UPDATE connections SET isDefault = (id = ?)', [id]);
}

export async function writeConnectionUsage(
  database: Database,
  { id, lastUsedAt, lastServerRoomId }: Connection,
): Promise<void> {
  await database.query('UPDATE connections SET lastUsedAt = ?, lastServerRoomId = ? WHERE id = ?', [
    lastUsedAt,
    lastServerRoomId,
    id,
  ]);
}
