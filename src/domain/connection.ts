import { formatServerAddress, type ServerAddress } from './serverAddress';

export const MAX_LABEL_LENGTH = 40;

/** Times are epoch milliseconds. */
export interface Connection extends ServerAddress {
  id: string;
  label: string;
  username: string;
  /** The key of the password in secure storage. */
  secretKey: string;
  certificateFingerprint: string | null;
  isDefault: boolean;
  createdAt: number;
  lastUsedAt: number | null;
  lastServerRoomId: string | null;
}

/** Tells connections with similar labels apart. */
export function formatAccount(connection: Connection): string {
  return `${connection.username} · ${formatServerAddress(connection)}`;
}
