import * as fc from 'fast-check';
import { create as createQrCode } from 'qrcode';

import {
  formatRoomQrPayload,
  MAX_PAYLOAD_BYTES,
  parseRoomQrPayload,
  PREFERRED_PAYLOAD_BYTES,
} from './roomQrPayload';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };
const ADDRESS = { host: 'server.example', port: null };
const PAYLOAD = { t: 'room', v: 1, host: 'server.example', room: 'lab', name: 'Lab' };
const ACCEPTED = { ok: true, reference: { address: ADDRESS, serverRoomId: 'lab' } };
const NOT_ROOM_CODE = { ok: false, problem: 'notRoomCode' };
const EMPTY_ID_BYTES = JSON.stringify({ ...PAYLOAD, room: '', name: '' }).length;

const addressArbitrary = fc.record({
  host: fc.constantFrom('server.example', 'server', '10.0.0.1', '[fd00::1]'),
  port: fc.option(fc.integer({ min: 444, max: 65_535 })),
});
const roomArbitrary = fc.record({
  serverRoomId: fc.string({ unit: 'binary', minLength: 1, maxLength: 60 }),
  name: fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
});

function stringifyPayload(overrides) {
  return JSON.stringify({ ...PAYLOAD, ...overrides });
}

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

describe('formatRoomQrPayload', () => {
  test('writes the permanent format', () => {
    const address = { host: 'server.example', port: 8443 };

    expect(formatRoomQrPayload(address, { serverRoomId: 'r/1', name: 'Übung' })).toBe(
      '{"t":"room","v":1,"host":"server.example:8443","room":"r/1","name":"\\u00dcbung"}',
    );
  });

  test('round-trips every address and room id', () => {
    assertProperty(addressArbitrary, roomArbitrary, (address, room) => {
      expect(parseRoomQrPayload(formatRoomQrPayload(address, room))).toEqual({
        ok: true,
        reference: { address, serverRoomId: room.serverRoomId },
      });
    });
  });

  test('writes printable ASCII only', () => {
    assertProperty(roomArbitrary, (room) => {
      expect(formatRoomQrPayload(ADDRESS, room)).toMatch(/^[ -~]+$/);
    });
  });

  test('shortens a name to a prefix of whole characters', () => {
    assertProperty(roomArbitrary, (room) => {
      const characters = [...JSON.parse(formatRoomQrPayload(ADDRESS, room)).name];

      expect(characters).toEqual([...room.name].slice(0, characters.length));
    });
  });

  test('shortens a long name to the preferred size', () => {
    const room = { serverRoomId: 'lab', name: 'x'.repeat(5000) };

    expect(formatRoomQrPayload(ADDRESS, room)).toHaveLength(PREFERRED_PAYLOAD_BYTES);
  });

  test('the longest room id is kept whole and fits into a QR code', () => {
    const serverRoomId = 'x'.repeat(MAX_PAYLOAD_BYTES - EMPTY_ID_BYTES);

    const text = formatRoomQrPayload(ADDRESS, { serverRoomId, name: 'Lab' });

    expect(parseRoomQrPayload(text).reference.serverRoomId).toBe(serverRoomId);
    expect(createQrCode(text, { errorCorrectionLevel: 'M' }).version).toBeLessThanOrEqual(40);
  });

  test('returns null for a room id that is one byte too long', () => {
    const serverRoomId = 'x'.repeat(MAX_PAYLOAD_BYTES - EMPTY_ID_BYTES + 1);

    expect(formatRoomQrPayload(ADDRESS, { serverRoomId, name: 'Lab' })).toBeNull();
  });
});

describe('parseRoomQrPayload', () => {
  test('accepts any key order and indentation', () => {
    const keyOrders = fc.shuffledSubarray(Object.keys(PAYLOAD), { minLength: 5 });
    assertProperty(keyOrders, fc.constantFrom('', ' ', '\t', '\r\n'), (keys, indentation) => {
      expect(parseRoomQrPayload(JSON.stringify(PAYLOAD, keys, indentation))).toEqual(ACCEPTED);
    });
  });

  test('ignores extra fields', () => {
    assertProperty(fc.dictionary(fc.string(), fc.string()), (extraFields) => {
      expect(parseRoomQrPayload(JSON.stringify({ ...extraFields, ...PAYLOAD }))).toEqual(ACCEPTED);
    });
  });

  test('accepts any letter case of the host', () => {
    assertProperty(fc.mixedCase(fc.constant(PAYLOAD.host)), (host) => {
      expect(parseRoomQrPayload(stringifyPayload({ host }))).toEqual(ACCEPTED);
    });
  });

  test.each([
    ['surrounding whitespace and a byte order mark', `\ufeff ${stringifyPayload()}\r\n`],
    ['the default port', stringifyPayload({ host: 'server.example:443' })],
    ['unescaped non-ASCII text', stringifyPayload({ name: 'Übung 🤖' })],
  ])('accepts %s', (_description, text) => {
    expect(parseRoomQrPayload(text)).toEqual(ACCEPTED);
  });

  test('reports a higher version whatever its other fields are', () => {
    expect(parseRoomQrPayload('{"t":"room","v":2}')).toEqual({
      ok: false,
      problem: 'newerVersion',
    });
  });

  test.each([
    ['a URL', 'https://server.example/rooms/lab'],
    ['a Wi-Fi code', 'WIFI:T:WPA;S:School;P:secret;;'],
    ['another type', stringifyPayload({ t: 'printer', v: 2 })],
    ['version 0', stringifyPayload({ v: 0 })],
    ['a version as text', stringifyPayload({ v: '1' })],
    ['an empty room id', stringifyPayload({ room: '' })],
    ['a numeric room id', stringifyPayload({ room: 104 })],
    ['a missing name', stringifyPayload({ name: undefined })],
    ['credentials in the host', stringifyPayload({ host: 'server.example@other.example' })],
    ['an http host', stringifyPayload({ host: 'http://server.example' })],
    ['2,049 bytes', stringifyPayload().padEnd(MAX_PAYLOAD_BYTES + 1)],
    ['over 2 KB in fewer characters', stringifyPayload({ name: 'ü'.repeat(1024) })],
  ])('rejects %s', (_description, text) => {
    expect(parseRoomQrPayload(text)).toEqual(NOT_ROOM_CODE);
  });

  test('rejects every truncation of a payload', () => {
    const text = stringifyPayload();
    assertProperty(fc.nat(text.length - 1), (length) => {
      expect(parseRoomQrPayload(text.slice(0, length))).toEqual(NOT_ROOM_CODE);
    });
  });

  test('rejects arbitrary text and JSON', () => {
    assertProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(parseRoomQrPayload(text)).toEqual(NOT_ROOM_CODE);
    });
  });
});
