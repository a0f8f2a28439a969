import { type ActionLogEntry, MAX_LOG_ENTRY_COUNT } from '@/domain/actionLog';

import type { Database } from './database';

/** `action` and `failedNames` are stored as JSON. */
type ActionLogRow = Omit<ActionLogEntry, 'action' | 'failedNames'> & {
  action: string;
  failedNames: string;
};

const COLUMNS = `id, connectionId, roomName, scope, targetCount, action, result, failedNames,
  skippedCount, alreadyOnCount, errorKind, at`;

/** Newest first, by insertion, so a changed device clock cannot displace new entries. */
export async function readLogEntries(database: Database): Promise<ActionLogEntry[]> {
  const rows = await database.query<ActionLogRow>(
    `SELECT ${COLUMNS} FROM actionLog ORDER BY sequence DESC`,
  );
  return rows.map((row) => ({
    ...row,
    action: JSON.parse(row.action),
    failedNames: JSON.parse(row.failedNames),
  }));
}

export function insertLogEntry(database: Database, entry: ActionLogEntry): Promise<void> {
  return database.runTransaction(async (sql) => {
    await sql.runAsync(
      `INSERT INTO actionLog (${COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        entry.id,
        entry.connectionId,
        entry.roomName,
        entry.scope,
        entry.targetCount,
        JSON.stringify(entry.action),
        entry.result,
        JSON.stringify(entry.failedNames),
        entry.skippedCount,
        entry.alreadyOnCount,
        entry.errorKind,
        entry.at,
      ],
    );
    await sql.runAsync(
      `DELETE FROM actionLog WHERE sequence NOT IN
         (SELECT sequence FROM actionLog ORDER BY sequence DESC LIMIT ?)`,
      [MAX_LOG_ENTRY_COUNT],
    );
  });
}

export async function deleteLogEntries(database: Database): Promise<void> {
  await database.query('DELETE FROM actionLog');
}
