import type { SqlConnection } from '@/lib/database/database';

import type { FileCache } from './fileCache';
import type { HttpTransport } from './httpTransport';
import type { MailComposer } from './mailComposer';
import type { NetworkMonitor } from './networkMonitor';
import type { Printer } from './printer';
import type { Scanner } from './scanner';
import type { SecretStore } from './secretStore';
import type { ShareSheet } from './shareSheet';

/** What an entry point hands to App: the device's own implementations, or stand-ins. */
export interface Services {
  transport: HttpTransport;
  openDatabase(): Promise<SqlConnection>;
  secretStore: SecretStore;
  networkMonitor: NetworkMonitor;
  scanner: Scanner;
  fileCache: FileCache;
  mailComposer: MailComposer;
  shareSheet: ShareSheet;
  printer: Printer;
}
