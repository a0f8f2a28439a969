import type { Room } from './room';
import { formatRoomQrPayload } from './roomQrPayload';
import { formatServerAddress, type ServerAddress } from './serverAddress';

export interface DoorSign {
  name: string;
  building: string | null;
  /** Printed in plain text, so that people can compare it with the host that the app shows. */
  host: string;
  payloadText: string;
}

/** Null if the room's id does not fit into a code. */
export function createDoorSign(address: ServerAddress, room: Room): DoorSign | null {
  const payloadText = formatRoomQrPayload(address, room);
  if (payloadText === null) return null;
  const { name, building } = room;
  return { name, building, host: formatServerAddress(address), payloadText };
}

/** The name's font size as a fraction of the page width; longer names get smaller to fit. */
export function getNameSizeRatio(name: string): number {
  if (name.length <= 16) return 0.074;
  if (name.length <= 32) return 0.058;
  return name.length <= 80 ? 0.04 : 0.028;
}
