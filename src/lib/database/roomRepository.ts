import type { Room, RoomList } from '@/domain/room';

import type { Database } from './database';

/** The rooms come back in the order in which they were written. */
export async function readRoomList(
  database: Database,
  connectionId: string,
): Promise<RoomList | null> {
  const rows = await database.query<Room & { fetchedAt: number }>(
    `SELECT serverRoomId, name, building, computerCount, fetchedAt
     FROM rooms WHERE connectionId = ? ORDER BY rowid`,
    [connectionId],
  );
  if (rows[0] === undefined) return null;
  return { rooms: rows.map(({ fetchedAt, ...room }) => room), fetchedAt: rows[0].fetchedAt };
}

export function writeRoomList(
  database: Database,
  connectionId: string,
  { rooms, fetchedAt }: RoomList,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    await sql.runAsync('DELETE FROM rooms WHERE connectionId = ?', [connectionId]);
    // One statement for the whole list, since each one is a call into native code.
    await sql.runAsync(
      `INSERT INTO rooms (connectionId, serverRoomId, name, building, computerCount, fetchedAt)
       SELECT ?, value ->> 'serverRoomId', value ->> 'name', value ->> 'building',
         value ->> 'computerCount', ? FROM json_each(?) ORDER BY key`,
      [connectionId, fetchedAt, JSON.stringify(rooms)],
    );
  });
}
