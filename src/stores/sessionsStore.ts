import { createStore, type StoreApi } from 'zustand';

import { type ApiError, isCredentialError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import { createSession, type Session } from '@/lib/api/session';
import type { Services } from '@/lib/device/services';

import { readStoredPassword } from './readStoredPassword';

export interface SessionsState {
  /** By connection id: the error that stops the connection's requests. */
  blocks: Partial<Record<string, ApiError | null>>;
  getSession(connectionId: string): Session;
  /** Replaces any earlier session of the connection and lifts its block. */
  openSession(connection: Connection, initialToken: string | null): void;
  closeSession(connectionId: string): void;
  /** True once for each credential error, so that the editor opens by itself only once. */
  consumeEditorRequest(connectionId: string): boolean;
}

export function createSessionsStore({ transport, secretStore }: Services): StoreApi<SessionsState> {
  const sessions = new Map<string, Session>();
  const editorRequestIds = new Set<string>();

  return createStore<SessionsState>((set, get) => {
    function setBlock(connectionId: string, error: ApiError | null): void {
      if (error && isCredentialError(error)) editorRequestIds.add(connectionId);
      else editorRequestIds.delete(connectionId);
      set({ blocks: { ...get().blocks, [connectionId]: error } });
    }

    return {
      blocks: {},

      getSession(connectionId) {
        const session = sessions.get(connectionId);
        if (!session) throw new Error(`No open session for connectionId ${connectionId}`);
        return session;
      },

      openSession(connection, initialToken) {
        const session = createSession({
          transport,
          endpoint: connection,
          initialToken,
          async readCredentials() {
            const password = await readStoredPassword(secretStore, connection);
            return password === null ? null : { username: connection.username, password };
          },
          onBlockChange(error) {
            if (sessions.get(connection.id) === session) setBlock(connection.id, error);
          },
        });
        sessions.set(connection.id, session);
        setBlock(connection.id, null);
      },

      closeSession(connectionId) {
        sessions.delete(connectionId);
        setBlock(connectionId, null);
      },

      consumeEditorRequest: (connectionId) => editorRequestIds.delete(connectionId),
    };
  });
}
