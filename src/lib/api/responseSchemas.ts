import * as z from 'zod/mini';

import { type Computer, LOCK_KINDS, type LockState } from '@/domain/computer';
import type { Room } from '@/domain/room';

const MAX_ROOM_COUNT = 2000;
const MAX_COMPUTER_COUNT = 1000;

const id = z.string().check(z.minLength(1));

/** Absent, null and blank all mean "no value". */
const optionalText = z.pipe(
  z.nullish(z.string()),
  z.transform((text) => text?.trim() || null),
);

const room = z.pipe(
  z.object({
    id,
    name: z.string(),
    building: optionalText,
    computerCount: z.int().check(z.nonnegative()),
  }),
  z.transform(({ id, name, ...fields }): Room => ({
    serverRoomId: id,
    name: name.trim() || id,
    ...fields,
  })),
);

const computer = z.pipe(
  z.object({
    id,
    name: z.string(),
    mac: optionalText,
    isTeacher: z.boolean(),
    online: z.boolean(),
    loggedInUser: optionalText,
    locks: z.nullish(z.record(z.string(), z.unknown())),
  }),
  z.transform(({ id, name, locks, ...fields }): Computer => ({
    serverComputerId: id,
    name: name.trim() || id,
    locks: Object.fromEntries(
      LOCK_KINDS.map((lock) => [lock, parseLockState(locks?.[lock])]),
    ) as Computer['locks'],
    ...fields,
  })),
);

/** The length is checked first, so an oversized list is refused without validating its items. */
function createListSchema<Item>(
  item: z.ZodMiniType<Item>,
  maxLength: number,
  getId: (item: Item) => string,
): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.array(z.unknown()).check(z.maxLength(maxLength)),
    z.array(item).check(z.refine((items) => new Set(items.map(getId)).size === items.length)),
  );
}

function parseLockState(value: unknown): LockState {
  return value === 'on' || value === 'off' ? value : 'unknown';
}

/** The token becomes a header value, which allows printable ASCII only. */
export const sessionResponseSchema = z.object({ token: z.string().check(z.regex(/^[!-~]+$/)) });

export const roomsResponseSchema = z.object({
  rooms: createListSchema(room, MAX_ROOM_COUNT, ({ serverRoomId }) => serverRoomId),
});

export const computersResponseSchema = z.object({
  computers: createListSchema(computer, MAX_COMPUTER_COUNT, (item) => item.serverComputerId),
});

export const commandResponseSchema = z.object({ failedComputerIds: z.array(z.string()) });

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: optionalText }),
});
