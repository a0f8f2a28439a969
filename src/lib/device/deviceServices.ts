import { openDatabaseAsync } from 'expo-sqlite';

import { deviceNetworkMonitor } from './networkMonitor';
import { deviceSecretStore } from './secretStore';
import type { Services } from './services';

/** Everything but the transport, whose native module exists only in a build of this app. */
export const deviceServices: Omit<Services, 'transport'> = {
  openDatabase: () => openDatabaseAsync('raumpult.db'),
  secretStore: deviceSecretStore,
  networkMonitor: deviceNetworkMonitor,
};
