import {
  commandResponseSchema,
  computersResponseSchema,
  roomsResponseSchema,
  sessionResponseSchema,
} from './responseSchemas';

const ROOM = { id: 'lab', name: 'Lab', computerCount: 2 };
const COMPUTER = { id: 'pc1', name: 'PC 1', isTeacher: false, online: true, locks: {} };

function parseRoom(fields) {
  return roomsResponseSchema.parse({ rooms: [{ ...ROOM, ...fields }] }).rooms[0];
}

function parseComputer(fields) {
  return computersResponseSchema.parse({ computers: [{ ...COMPUTER, ...fields }] }).computers[0];
}

function createItems(item, length: number) {
  return Array.from({ length }, (_, index) => ({ ...item, id: String(index) }));
}

describe('rooms', () => {
  test('extra fields are dropped', () => {
    expect(parseRoom({ building: 'Main', floor: 2 })).toEqual({
      serverRoomId: 'lab',
      name: 'Lab',
      building: 'Main',
      computerCount: 2,
    });
  });

  test.each([{}, { building: null }, { building: '' }])('%j means no building', (fields) => {
    expect(parseRoom(fields).building).toBeNull();
  });

  test('a blank name is replaced by the id', () => {
    expect(parseRoom({ name: ' ' }).name).toBe('lab');
  });

  test.each([
    ['HTML', '<html></html>'],
    ['null', null],
    ['a body without the list', {}],
    ['a numeric id', { rooms: [{ ...ROOM, id: 1 }] }],
    ['an empty id', { rooms: [{ ...ROOM, id: '' }] }],
    ['a negative count', { rooms: [{ ...ROOM, computerCount: -1 }] }],
    ['a duplicate id', { rooms: [ROOM, ROOM] }],
    ['a null item', { rooms: [ROOM, null] }],
  ])('%s is refused', (_description, body) => {
    expect(roomsResponseSchema.safeParse(body).success).toBe(false);
  });
});

describe('computers', () => {
  test.each([{}, { mac: null, loggedInUser: null }, { mac: '', loggedInUser: '' }])(
    '%j means no MAC address and no user',
    (fields) => {
      expect(parseComputer(fields)).toMatchObject({ mac: null, loggedInUser: null });
    },
  );

  test('a missing or unrecognised lock value is unknown, and other locks are dropped', () => {
    const locks = { internet: 'on', usb: 'off', screen: true, input: 'pending', audio: 'on' };

    expect(parseComputer({ locks }).locks).toEqual({
      internet: 'on',
      webFilter: 'unknown',
      intranet: 'unknown',
      printer: 'unknown',
      screen: 'unknown',
      input: 'unknown',
      usb: 'off',
    });
  });

  test.each([{ isTeacher: undefined }, { online: 'false' }])('%p is refused', (fields) => {
    const body = { computers: [{ ...COMPUTER, ...fields }] };

    expect(computersResponseSchema.safeParse(body).success).toBe(false);
  });
});

test.each([
  [2000, true],
  [2001, false],
])('for %i rooms, success is %s', (roomCount, isAccepted) => {
  const body = { rooms: createItems(ROOM, roomCount) };

  expect(roomsResponseSchema.safeParse(body).success).toBe(isAccepted);
});

test.each([
  [1000, true],
  [1001, false],
])('for %i computers, success is %s', (computerCount, isAccepted) => {
  const body = { computers: createItems(COMPUTER, computerCount) };

  expect(computersResponseSchema.safeParse(body).success).toBe(isAccepted);
});

test.each(['', 'a\r\nX-Header: b', 'töken', null])('the token %j is refused', (token) => {
  expect(sessionResponseSchema.safeParse({ token }).success).toBe(false);
});

test('a command response without failedComputerIds is not a success', () => {
  expect(commandResponseSchema.safeParse({ status: 'ok' }).success).toBe(false);
});
