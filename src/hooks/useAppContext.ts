import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ApiError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/lib/device/services';
import type { AppStores } from '@/stores/appStores';
import { type ConnectionRooms, NO_ROOMS } from '@/stores/roomsStore';

interface AppContextValue {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext has no provider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, ({ settings }) => settings[name]);
}

export function useIsOnline(): boolean {
  return useStore(useStores().network, ({ isOnline }) => isOnline);
}

export function useConnections(): Connection[] {
  return useStore(useStores().connections, ({ connections }) => connections);
}

export function useConnection(id: string | undefined): Connection | undefined {
  return useStore(useStores().connections, ({ connections }) =>
    connections.find((connection) => connection.id === id),
  );
}

export function useConnectionBlock(connectionId: string | undefined): ApiError | null {
  return useStore(useStores().sessions, ({ blocks }) => blocks[connectionId ?? ''] ?? null);
}

export function useConnectionRooms(connectionId: string): ConnectionRooms {
  return useStore(useStores().rooms, (state) => state.byConnectionId[connectionId] ?? NO_ROOMS);
}

/** Why displayed data is not current: a missing network outranks the last request's error. */
export function useRefreshError(requestError: ApiError | null): ApiError | null {
  return useIsOnline() ? requestError : { kind: 'offline' };
}
