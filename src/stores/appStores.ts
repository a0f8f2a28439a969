import type { StoreApi } from 'zustand';

import type { Connection } from '@/domain/connection';
import { formatServerAddress } from '@/domain/serverAddress';
import { readLogEntries } from '@/lib/database/actionLogRepository';
import { readConnections } from '@/lib/database/connectionRepository';
import { createDatabase } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrations';
import { purgeObsoleteSecrets } from '@/lib/database/obsoleteSecretRepository';
import { readSettings } from '@/lib/database/settingsRepository';
import type { Services } from '@/lib/device/services';

import { type ConnectionsState, createConnectionsStore } from './connectionsStore';
import { createLogStore, type LogState } from './logStore';
import { createNetworkStore, type NetworkState } from './networkStore';
import { createRoomControl, type RoomControl } from './roomControl/createRoomControl';
import { createRoomsStore, type RoomsState } from './roomsStore';
import { createSessionsStore, type SessionsState } from './sessionsStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface AppStores {
  settings: StoreApi<SettingsState>;
  network: StoreApi<NetworkState>;
  sessions: StoreApi<SessionsState>;
  rooms: StoreApi<RoomsState>;
  log: StoreApi<LogState>;
  connections: StoreApi<ConnectionsState>;
  /** The same object for the app's lifetime, so failure marks and lost locks outlast the screen. */
  getRoomControl(connection: Connection, serverRoomId: string): RoomControl;
}

/** Opens the database and loads its content. Rejects without changing any stored data. */
export async function openAppStores(services: Services): Promise<AppStores> {
  const sql = await services.openDatabase();
  await migrateDatabase(sql);
  const database = createDatabase(sql);
  const storedConnections = await readConnections(database);

  const settings = createSettingsStore(database, await readSettings(database));
  const log = createLogStore(database, await readLogEntries(database));
  const network = createNetworkStore();
  const sessions = createSessionsStore(services);
  const rooms = createRoomsStore(database, sessions, network);
  const connections = createConnectionsStore(
    { services, database, sessions, rooms, log },
    storedConnections,
  );
  for (const connection of storedConnections) sessions.getState().openSession(connection, null);
  void purgeObsoleteSecrets(database, services.secretStore);

  const roomControls = new Map<string, RoomControl>();
  function getRoomControl(connection: Connection, serverRoomId: string): RoomControl {
    const key = `${connection.id} ${formatServerAddress(connection)} ${serverRoomId}`;
    const roomControl =
      roomControls.get(key) ??
      createRoomControl({
        connectionId: connection.id,
        serverRoomId,
        settings,
        network,
        sessions,
        log,
      });
    roomControls.set(key, roomControl);
    return roomControl;
  }

  return { settings, network, sessions, rooms, log, connections, getRoomControl };
}
