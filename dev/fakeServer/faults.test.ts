import { createFakeServer } from './createFakeServer';
import { signIn } from './testClient';

const ONE_HOUR_MS = 3_600_000;

let server;
let callApi;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  callApi = await signIn(server);
});

afterEach(() => jest.useRealTimers());

function sendLock(lock = 'usb') {
  return callApi('/rooms/lab-104/locks', { lock, enabled: true, computerIds: ['PC 01'] });
}

test.each([
  ['maintenanceExpired', 403, 'maintenance_expired'],
  ['unsupportedInterface', 400, 'unsupported_interface'],
  ['rateLimited', 429, 'rate_limited'],
  ['serverError', 500, 'internal_error'],
  ['htmlError', 502, '<h1>'],
  ['malformedBody', 200, '{"status":"ok"}'],
  ['redirect', 302, ''],
])('%s responds with %i instead of executing', async (fault, status, bodyText) => {
  server.setFaults({ [fault]: true });

  const response = await sendLock();

  expect(response.status).toBe(status);
  expect(await response.text()).toContain(bodyText);
  expect(server.executedCommands).toEqual([]);
});

test.each([
  ['hang', 0],
  ['hangAfterExecuting', 1],
])('%s never responds and executes %i commands', async (fault, commandCount) => {
  server.setFaults({ [fault]: true });
  const onResponse = jest.fn();

  sendLock().then(onResponse);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(onResponse).not.toHaveBeenCalled();
  expect(server.executedCommands).toHaveLength(commandCount);
});

test('a slow response holds the state from when the request arrived', async () => {
  server.setFaults({ latencyMs: 1000 });
  const pendingResponse = callApi('/rooms/library/computers');
  await jest.advanceTimersByTimeAsync(0);

  server.removeComputers('library', ['PC 01']);
  await jest.advanceTimersByTimeAsync(1000);

  const { computers } = await (await pendingResponse).json();
  expect(computers).toHaveLength(8);
});

test('onlyCalls limits faults to the named calls', async () => {
  server.setFaults({ serverError: true, onlyCalls: ['locks'] });

  expect((await sendLock()).status).toBe(500);
  expect((await callApi('/rooms')).status).toBe(200);
});

test('onlyLocks limits faults to commands for the named locks', async () => {
  server.setFaults({ serverError: true, onlyLocks: ['usb'] });

  expect((await sendLock('usb')).status).toBe(500);
  expect((await sendLock('screen')).status).toBe(200);
  expect((await callApi('/rooms')).status).toBe(200);
});

test('setFaults keeps earlier faults', () => {
  server.setFaults({ rateLimited: true });
  server.setFaults({ latencyMs: 5 });

  expect(server.getFaults()).toMatchObject({ rateLimited: true, latencyMs: 5 });
});

test('resetFaults restores normal responses', async () => {
  server.setFaults({ serverError: true });

  server.resetFaults();

  expect((await sendLock()).status).toBe(200);
});
