import { matchConnections } from './connectionMatch';

const HOST = 'server.example';

function createConnection(id, overrides = {}) {
  return { id, host: HOST, port: null, isDefault: false, ...overrides };
}

function getMatchingIds(port, connections, activeConnectionId) {
  return matchConnections({ host: HOST, port }, connections, activeConnectionId).map(
    ({ id }) => id,
  );
}

test('another host does not match, even if it is active and the default', () => {
  const connections = [createConnection('a', { host: 'other.example', isDefault: true })];

  expect(getMatchingIds(null, connections, 'a')).toEqual([]);
});

test('a code with a port matches that port only', () => {
  const connections = [createConnection('a'), createConnection('b', { port: 8443 })];

  expect(getMatchingIds(8443, connections, 'a')).toEqual(['b']);
});

test('a code with a port does not match the only server on another port', () => {
  expect(getMatchingIds(8443, [createConnection('a')])).toEqual([]);
});

test('a code without a port matches the only server with its host', () => {
  const connections = [
    createConnection('a', { port: 8443 }),
    createConnection('b', { port: 8443 }),
  ];

  expect(getMatchingIds(null, connections)).toEqual(['a', 'b']);
});

test('a code without a port matches port 443 among several servers', () => {
  const connections = [createConnection('a', { port: 8443 }), createConnection('b')];

  expect(getMatchingIds(null, connections, 'a')).toEqual(['b']);
});

test('a code without a port matches none of several servers on other ports', () => {
  const connections = [
    createConnection('a', { port: 8443 }),
    createConnection('b', { port: 9443 }),
  ];

  expect(getMatchingIds(null, connections)).toEqual([]);
});

test('the active connection takes precedence over the default', () => {
  const connections = [createConnection('a', { isDefault: true }), createConnection('b')];

  expect(getMatchingIds(null, connections, 'b')).toEqual(['b']);
});

test('without an active match, the default takes precedence', () => {
  const connections = [createConnection('a'), createConnection('b', { isDefault: true })];

  expect(getMatchingIds(null, connections, 'other')).toEqual(['b']);
});
