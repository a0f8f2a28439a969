import type { Connection } from './connection';
import { isSameAddress, type ServerAddress } from './serverAddress';

/**
 * Returns the connections through which a code for `address` can be opened: none for an unknown
 * server, and several only if neither the active nor the default connection is among them.
 */
export function matchConnections(
  address: ServerAddress,
  connections: readonly Connection[],
  activeConnectionId: string | undefined,
): Connection[] {
  const matches = filterByServer(address, connections);
  const preferredMatch =
    matches.find(({ id }) => id === activeConnectionId) ??
    matches.find(({ isDefault }) => isDefault);
  return preferredMatch ? [preferredMatch] : matches;
}

function filterByServer(address: ServerAddress, connections: readonly Connection[]): Connection[] {
  const hostMatches = connections.filter(({ host }) => host === address.host);
  const isOnlyServer = new Set(hostMatches.map(({ port }) => port)).size === 1;
  return address.port === null && isOnlyServer
    ? hostMatches
    : hostMatches.filter((connection) => isSameAddress(connection, address));
}
