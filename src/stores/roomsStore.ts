import { createStore, type StoreApi } from 'zustand';

import type { ApiError, ApiResult } from '@/domain/apiResult';
import { sortRooms } from '@/domain/naturalOrder';
import type { Room, RoomList } from '@/domain/room';
import type { Database } from '@/lib/database/database';
import { readRoomList, writeRoomList } from '@/lib/database/roomRepository';

import type { NetworkState } from './networkStore';
import type { SessionsState } from './sessionsStore';

export interface ConnectionRooms {
  /** The latest list from the server or the cache, sorted by building and name. */
  list: RoomList | null;
  /** False while `list` can only have come from the cache. */
  hasServerAnswered: boolean;
  /** Why the latest fetch failed. */
  error: ApiError | null;
}

export interface RoomsState {
  byConnectionId: Partial<Record<string, ConnectionRooms>>;
  loadCachedRooms(connectionId: string): Promise<void>;
  refreshRooms(connectionId: string): Promise<ApiResult<Room[]>>;
  /** Asks the server, never the cache, so that `roomNotFound` is current. */
  findRoom(connectionId: string, serverRoomId: string): Promise<ApiResult<Room>>;
  /** Memory only: drops the list and ignores responses that are still under way. */
  evictRooms(connectionId: string): void;
}

export const NO_ROOMS: ConnectionRooms = { list: null, hasServerAnswered: false, error: null };

export function createRoomsStore(
  database: Database,
  sessions: StoreApi<SessionsState>,
  network: StoreApi<NetworkState>,
): StoreApi<RoomsState> {
  const latestRequests = new Map<string, Promise<ApiResult<Room[]>>>();

  return createStore<RoomsState>((set, get) => {
    function updateRooms(connectionId: string, changes: Partial<ConnectionRooms>): void {
      const { byConnectionId } = get();
      const rooms = { ...NO_ROOMS, ...byConnectionId[connectionId], ...changes };
      set({ byConnectionId: { ...byConnectionId, [connectionId]: rooms } });
    }

    const hasList = (connectionId: string): boolean =>
      Boolean(get().byConnectionId[connectionId]?.list);

    return {
      byConnectionId: {},

      async loadCachedRooms(connectionId) {
        if (hasList(connectionId)) return;
        // The cache only bridges the time until the server answers, so its failures are not shown.
        const list = await readRoomList(database, connectionId).catch(() => null);
        if (list && !hasList(connectionId)) updateRooms(connectionId, { list });
      },

      async refreshRooms(connectionId) {
        if (!network.getState().isOnline) return { ok: false, error: { kind: 'offline' } };

        const request = sessions.getState().getSession(connectionId).fetchRooms();
        latestRequests.set(connectionId, request);
        updateRooms(connectionId, { error: null });
        const result = await request;
        if (latestRequests.get(connectionId) !== request) return result;

        if (result.ok) {
          const list = { rooms: sortRooms(result.value), fetchedAt: Date.now() };
          updateRooms(connectionId, { list, hasServerAnswered: true });
          writeRoomList(database, connectionId, list).catch(() => undefined);
        } else {
          updateRooms(connectionId, { error: result.error });
        }
        return result;
      },

      async findRoom(connectionId, serverRoomId) {
        const result = await get().refreshRooms(connectionId);
        if (!result.ok) return result;
        const room = result.value.find((candidate) => candidate.serverRoomId === serverRoomId);
        return room
          ? { ok: true, value: room }
          : { ok: false, error: { kind: 'roomNotFound', reason: null } };
      },

      evictRooms(connectionId) {
        latestRequests.delete(connectionId);
        updateRooms(connectionId, NO_ROOMS);
      },
    };
  });
}
