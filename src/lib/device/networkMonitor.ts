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
    const readState = (): void => void getNetworkStateAsync().then(reportState);

    readState();
    const networkSubscription = addNetworkStateListener(reportState);
    // A suspended app can miss a change.
    const appSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readState();
    });
    return () => {
      networkSubscription.remove();
      appSubscription.remove();
    };
  },
};
