import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { ApiResult } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import { isSameAddress } from '@/domain/serverAddress';
import {
  deleteConnection,
  writeConnection,
  writeConnectionUsage,
  writeDefaultConnection,
} from '@/lib/database/connectionRepository';
import type { Database } from '@/lib/database/database';
import {
  insertObsoleteSecret,
  purgeObsoleteSecrets,
} from '@/lib/database/obsoleteSecretRepository';
import type { Services } from '@/lib/device/services';

import type { LogState } from './logStore';
import type { RoomsState } from './roomsStore';
import type { SessionsState } from './sessionsStore';
import { type ConnectionDraft, verifyConnectionDraft } from './verifyConnectionDraft';

/** The asynchronous actions reject on a storage failure and then have changed nothing. */
export interface ConnectionsState {
  connections: Connection[];
  /** Signs in, and saves only if that succeeds and `signal` is not aborted. */
  saveConnection(draft: ConnectionDraft, signal: AbortSignal): Promise<ApiResult<Connection>>;
  removeConnection(id: string): Promise<void>;
  setDefaultConnection(id: string): Promise<void>;
  recordUsage(id: string, openedServerRoomId?: string): void;
}

interface Dependencies {
  services: Services;
  database: Database;
  sessions: StoreApi<SessionsState>;
  rooms: StoreApi<RoomsState>;
  log: StoreApi<LogState>;
}

export function createConnectionsStore(
  { services, database, sessions, rooms, log }: Dependencies,
  initialConnections: Connection[],
): StoreApi<ConnectionsState> {
  const { secretStore } = services;

  /** A new password goes under a new key, so the old one works until the row is replaced. */
  async function persistConnection(connection: Connection, password: string): Promise<void> {
    try {
      if (password) {
        await insertObsoleteSecret(database, connection.secretKey);
        await secretStore.writeSecret(connection.secretKey, password);
      }
      await writeConnection(database, connection);
    } finally {
      await purgeObsoleteSecrets(database, secretStore);
    }
  }

  return createStore<ConnectionsState>((set, get) => ({
    connections: initialConnections,

    async saveConnection(draft, signal) {
      const signIn = await verifyConnectionDraft(services, draft);
      if (signal.aborted) return { ok: false, error: { kind: 'cancelled' } };
      if (!signIn.ok) return signIn;

      const { original, address, password } = draft;
      const isSameServer = original !== null && isSameAddress(original, address);
      const connection: Connection = {
        ...address,
        id: original?.id ?? randomUUID(),
        label: draft.label,
        username: draft.username,
        secretKey: original && !password ? original.secretKey : `password.${randomUUID()}`,
        certificateFingerprint: signIn.value.certificateFingerprint,
        isDefault: original?.isDefault ?? get().connections.length === 0,
        createdAt: original?.createdAt ?? Date.now(),
        lastUsedAt: original?.lastUsedAt ?? null,
        lastServerRoomId: isSameServer ? original.lastServerRoomId : null,
      };
      await persistConnection(connection, password);

      if (!isSameServer) rooms.getState().evictRooms(connection.id);
      sessions.getState().openSession(connection, signIn.value.token);
      const { connections } = get();
      set({
        connections: original
          ? replaceConnection(connections, connection)
          : [...connections, connection],
      });
      return { ok: true, value: connection };
    },

    async removeConnection(id) {
      const remaining = get().connections.filter((connection) => connection.id !== id);
      const nextDefaultId = (remaining.find(({ isDefault }) => isDefault) ?? remaining[0])?.id;
      await deleteConnection(database, id, nextDefaultId ?? null);

      set({ connections: markDefault(remaining, nextDefaultId) });
      sessions.getState().closeSession(id);
      rooms.getState().evictRooms(id);
      log.getState().evictEntries(id);
      await purgeObsoleteSecrets(database, secretStore);
    },

    async setDefaultConnection(id) {
      await writeDefaultConnection(database, id);
      set({ connections: markDefault(get().connections, id) });
    },

    recordUsage(id, openedServerRoomId) {
      const connection = get().connections.find((candidate) => candidate.id === id);
      if (!connection) return;
      const usedConnection = {
        ...connection,
        lastUsedAt: Date.now(),
        lastServerRoomId: openedServerRoomId ?? connection.lastServerRoomId,
      };
      set({ connections: replaceConnection(get().connections, usedConnection) });
      // A convenience only: failing to store it must not interrupt a lesson.
      writeConnectionUsage(database, usedConnection).catch(() => undefined);
    },
  }));
}

function replaceConnection(connections: Connection[], replacement: Connection): Connection[] {
  return connections.map((connection) =>
    connection.id === replacement.id ? replacement : connection,
  );
}

function markDefault(connections: Connection[], defaultId: string | undefined): Connection[] {
  return connections.map((connection) => ({
    ...connection,
    isDefault: connection.id === defaultId,
  }));
}
