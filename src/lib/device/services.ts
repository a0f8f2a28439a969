import type { SqlConnection } from '@/lib/database/database';

import type { HttpTransport } from './httpTransport';
import type { NetworkMonitor } from './networkMonitor';
import type { SecretStore } from './secretStore';

/** What an entry point hands to App: the device's own implementations, or stand-ins. */
export interface Services {
  transport: HttpTransport;
  openDatabase(): Promise<SqlConnection>;
  secretStore: SecretStore;
  networkMonitor: NetworkMonitor;
}
