import { randomUUID } from 'node:crypto';

import type { ActionLogEntry } from '@/domain/actionLog';
import { insertLogEntry } from '@/lib/database/actionLogRepository';
import { createDatabase } from '@/lib/database/database';

import type { Device } from './device';
import { ROOM_NAME } from './environment';

/** Stores `entries`, oldest first, as an earlier launch would have. */
export async function seedLogEntries(
  device: Device,
  connectionId: string,
  entries: Partial<ActionLogEntry>[],
) {
  const database = createDatabase(device.sql);
  for (const overrides of entries) {
    await insertLogEntry(database, {
      id: randomUUID(),
      connectionId,
      roomName: ROOM_NAME,
      scope: 'room',
      targetCount: 3,
      action: { type: 'lock', lock: 'internet', enabled: true },
      result: 'ok',
      failedNames: [],
      skippedCount: 0,
      alreadyOnCount: 0,
      errorKind: null,
      at: Date.now(),
      ...overrides,
    });
  }
}
