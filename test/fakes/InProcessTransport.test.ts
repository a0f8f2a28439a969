import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { createSignInRequest } from '../../dev/fakeServer/testClient';
import { InProcessTransport } from './InProcessTransport';

const HOST = 'server.school.example';
const FINGERPRINT = 'a'.repeat(64);
const OTHER_FINGERPRINT = 'b'.repeat(64);

let server;
let transport;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  transport = new InProcessTransport();
  transport.addServer(HOST, server, { fingerprint: FINGERPRINT });
});

afterEach(() => jest.useRealTimers());

function sendRequest(overrides = {}) {
  return transport.sendRequest(createSignInRequest(HOST, overrides));
}

/** Returns a mock that is called with the result. */
function startRequest(overrides = {}) {
  const onResult = jest.fn();
  sendRequest(overrides).then(onResult);
  return onResult;
}

test('completes a POST within zero fake milliseconds', async () => {
  const onResult = startRequest();

  await jest.advanceTimersByTimeAsync(0);

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: 200 }));
  expect(server.requests[0].body).toEqual(TEACHER_ACCOUNT);
});

test('completes an authenticated GET of an encoded path within zero fake milliseconds', async () => {
  const { token } = JSON.parse((await sendRequest()).body);
  const onResult = startRequest({
    url: `https://${HOST}/api/v1/rooms/${encodeURIComponent('übungsraum')}/computers`,
    method: 'GET',
    headers: { Authorization: `Bearer ${token}` },
    body: null,
    maxResponseBytes: 100_000,
  });

  await jest.advanceTimersByTimeAsync(0);

  expect(onResult.mock.calls[0][0].body).toContain('Hörplatz 1');
});

test('delivers a slow response after latencyMs', async () => {
  server.setFaults({ latencyMs: 500 });
  const onResult = startRequest();

  await jest.advanceTimersByTimeAsync(499);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: 200 }));
});

test('times out after timeoutMs', async () => {
  server.setFaults({ hang: true });
  const onResult = startRequest({ timeoutMs: 1000 });

  await jest.advanceTimersByTimeAsync(999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ kind: 'timeout' });
});

test('resolves a cancelled request as cancelled', async () => {
  server.setFaults({ hang: true });
  const result = sendRequest({ requestId: 'slow' });

  transport.cancelRequest('slow');

  expect(await result).toEqual({ kind: 'cancelled' });
});

test('counts a request until it resolves', async () => {
  const result = sendRequest();
  expect(transport.pendingRequestCount).toBe(1);

  await result;
  expect(transport.pendingRequestCount).toBe(0);
});

test('refuses an untrusted certificate before the server receives the request', async () => {
  transport.setCertificate(HOST, { isTrusted: false });

  expect(await sendRequest()).toEqual({ kind: 'untrustedCertificate', fingerprint: FINGERPRINT });
  expect(server.requests).toEqual([]);
});

test('accepts an untrusted certificate that is pinned', async () => {
  transport.setCertificate(HOST, { isTrusted: false });

  expect(await sendRequest({ fingerprint: FINGERPRINT })).toMatchObject({ status: 200 });
});

test('refuses a trusted certificate that differs from the pin', async () => {
  transport.setCertificate(HOST, { fingerprint: OTHER_FINGERPRINT, isTrusted: true });

  const result = await sendRequest({ fingerprint: FINGERPRINT });

  expect(result).toEqual({ kind: 'changedCertificate', fingerprint: OTHER_FINGERPRINT });
});

test('routes by port', async () => {
  const otherServer = createFakeServer();
  transport.addServer(`${HOST}:8443`, otherServer);

  await transport.sendRequest(createSignInRequest(`${HOST}:8443`));

  expect(otherServer.requests).toHaveLength(1);
  expect(server.requests).toEqual([]);
});

test('treats port 443 as the default port', async () => {
  const result = await transport.sendRequest(createSignInRequest(`${HOST}:443`));

  expect(result).toMatchObject({ status: 200 });
});

test('reports a host without a server as unknown', async () => {
  const result = await transport.sendRequest(createSignInRequest('other.example'));

  expect(result).toEqual({ kind: 'unknownHost' });
});

test('returns the simulated failure until it is cleared', async () => {
  transport.setFailure('localNetworkDenied');
  expect(await sendRequest()).toEqual({ kind: 'localNetworkDenied' });

  transport.setFailure(null);
  expect(await sendRequest()).toMatchObject({ status: 200 });
});

test('refuses a response above maxResponseBytes', async () => {
  expect(await sendRequest({ maxResponseBytes: 10 })).toEqual({ kind: 'responseTooLarge' });
});

test('rejects a URL without https', async () => {
  await expect(sendRequest({ url: `http://${HOST}/` })).rejects.toThrow('expected the https');
});
