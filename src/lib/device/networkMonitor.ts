import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Reports the current link state and every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // isInternetReachable is false on a school LAN without internet, which is online for this app.
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    let changeCount = 0;

    async function readState(): Promise<void> {
      const changeCountBefore = changeCount;
      // An unreadable state must not disable the app; a request then shows whether there is a link.
      const state = await getNetworkStateAsync().catch(() => ({}));
      if (changeCount === changeCountBefore) reportState(state);
    }

    void readState();
    const networkSubscription = addNetworkStateListener((state) => {
      changeCount += 1;
      reportState(state);
    });
    // A suspended app can miss a change.
    const appSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readState();
    });
    return () => {
      networkSubscription.remove();
      appSubscription.remove();
    };
  },
};
