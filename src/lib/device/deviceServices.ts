import { openDatabaseAsync } from 'expo-sqlite';

import { deviceFileCache } from './fileCache';
import { deviceMailComposer } from './mailComposer';
import { deviceNetworkMonitor } from './networkMonitor';
import { devicePrinter } from './printer';
import { deviceScanner } from './scanner';
import { deviceSecretStore } from './secretStore';
import type { Services } from './services';
import { deviceShareSheet } from './shareSheet';

/** Everything but the transport, whose native module exists only in a build of this app. */
export const deviceServices: Omit<Services, 'transport'> = {
  openDatabase: () => openDatabaseAsync('raumpult.db'),
  secretStore: deviceSecretStore,
  networkMonitor: deviceNetworkMonitor,
  scanner: deviceScanner,
  fileCache: deviceFileCache,
  mailComposer: deviceMailComposer,
  shareSheet: deviceShareSheet,
  printer: devicePrinter,
};
