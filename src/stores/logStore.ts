import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { type ActionLogEntry, MAX_LOG_ENTRY_COUNT } from '@/domain/actionLog';
import { deleteLogEntries, insertLogEntry } from '@/lib/database/actionLogRepository';
import type { Database } from '@/lib/database/database';

/** The asynchronous actions reject on a storage failure and leave `entries` unchanged. */
export interface LogState {
  /** Newest first. */
  entries: ActionLogEntry[];
  addEntry(entry: Omit<ActionLogEntry, 'id'>): Promise<void>;
  clearEntries(): Promise<void>;
  /** Memory only: the database deletes the entries together with their connection. */
  evictEntries(connectionId: string): void;
}

export function createLogStore(
  database: Database,
  initialEntries: ActionLogEntry[],
): StoreApi<LogState> {
  return createStore<LogState>((set, get) => ({
    entries: initialEntries,

    async addEntry(fields) {
      const entry = { ...fields, id: randomUUID() };
      await insertLogEntry(database, entry);
      set({ entries: [entry, ...get().entries].slice(0, MAX_LOG_ENTRY_COUNT) });
    },

    async clearEntries() {
      await deleteLogEntries(database);
      set({ entries: [] });
    },

    evictEntries(connectionId) {
      set({ entries: get().entries.filter((entry) => entry.connectionId !== connectionId) });
    },
  }));
}
