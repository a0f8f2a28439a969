import { createStore, type StoreApi } from 'zustand';

export interface NetworkState {
  isOnline: boolean;
}

/** Starts online, so that the first request does not wait for the device's answer. */
export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>(() => ({ isOnline: true }));
}
