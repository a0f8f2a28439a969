import * as z from 'zod/mini';

import type { Room } from './room';
import { formatServerAddress, parseServerAddress, type ServerAddress } from './serverAddress';

/** A permanent format, because codes get printed. See docs/qr-codes.md. */
export interface RoomQrPayload {
  t: 'room';
  v: typeof PAYLOAD_VERSION;
  host: string;
  room: string;
  name: string;
}

/** The room that a code names. It omits `name`: the server's name is the one displayed. */
export interface RoomReference {
  address: ServerAddress;
  serverRoomId: string;
}

export type PayloadProblem = 'notRoomCode' | 'newerVersion';

export type PayloadResult =
  { ok: true; reference: RoomReference } | { ok: false; problem: PayloadProblem };

const PAYLOAD_VERSION = 1;
/** Also within the 2,331 bytes that a QR code holds at error correction level M. */
export const MAX_PAYLOAD_BYTES = 2048;
/** `name` is shortened to stay within this size, because denser codes scan poorly. */
export const PREFERRED_PAYLOAD_BYTES = 512;

const headerSchema = z.object({ t: z.literal('room'), v: z.int().check(z.positive()) });
const bodySchema = z.object({
  host: z.string(),
  room: z.string().check(z.minLength(1)),
  name: z.string(),
});

/** Returns the text of the room's QR code, or null if its id alone exceeds MAX_PAYLOAD_BYTES. */
export function formatRoomQrPayload(
  address: ServerAddress,
  room: Pick<Room, 'serverRoomId' | 'name'>,
): string | null {
  const payload: RoomQrPayload = {
    t: 'room',
    v: PAYLOAD_VERSION,
    host: formatServerAddress(address),
    room: room.serverRoomId,
    name: '',
  };
  let byteCount = stringifyAsAscii(payload).length;
  if (byteCount > MAX_PAYLOAD_BYTES) return null;

  for (const character of room.name) {
    byteCount += stringifyAsAscii(character).length - '""'.length;
    if (byteCount > PREFERRED_PAYLOAD_BYTES) break;
    payload.name += character;
  }
  return stringifyAsAscii(payload);
}

export function parseRoomQrPayload(text: string): PayloadResult {
  const isOversized = new TextEncoder().encode(text).length > MAX_PAYLOAD_BYTES;
  const json = isOversized ? null : parseJson(text.trim());

  const header = headerSchema.safeParse(json);
  if (!header.success) return { ok: false, problem: 'notRoomCode' };
  if (header.data.v > PAYLOAD_VERSION) return { ok: false, problem: 'newerVersion' };

  const body = bodySchema.safeParse(json);
  if (!body.success) return { ok: false, problem: 'notRoomCode' };
  const host = parseServerAddress(body.data.host);
  if (!host.ok) return { ok: false, problem: 'notRoomCode' };
  return { ok: true, reference: { address: host.address, serverRoomId: body.data.room } };
}

/** The encoder declares no character set, so decoders would have to guess one beyond ASCII. */
function stringifyAsAscii(value: RoomQrPayload | string): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
