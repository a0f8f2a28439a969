import { createFakeServer } from '../fakeServer/createFakeServer';
import { listenHttp } from '../fakeServer/listen';
import { createSignInRequest } from '../fakeServer/testClient';
import { createPreviewTransport } from './previewTransport';

let server;
let listener;
let httpOrigin;
let transport;

beforeEach(async () => {
  server = createFakeServer();
  listener = await listenHttp(server);
  httpOrigin = `http://127.0.0.1:${listener.port}`;
  transport = createPreviewTransport(httpOrigin);
});

afterEach(() => listener.close());

function sendRequest(overrides = {}) {
  return transport.sendRequest(createSignInRequest('server.school.example', overrides));
}

async function fetchFingerprint() {
  return (await sendRequest()).fingerprint;
}

test('reports the certificate as untrusted before the API receives the request', async () => {
  expect(await sendRequest()).toEqual({
    kind: 'untrustedCertificate',
    fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
  expect(server.requests).toEqual([]);
});

test('sends a pinned request to the fake server, whatever its host', async () => {
  const result = await sendRequest({ fingerprint: await fetchFingerprint() });

  expect(JSON.parse(result.body)).toEqual({ token: expect.any(String) });
  expect(server.requests).toHaveLength(1);
});

test('reports a replaced certificate as changed', async () => {
  const fingerprint = await fetchFingerprint();
  const response = await fetch(`${httpOrigin}/control/certificate`, { method: 'POST' });
  const newCertificate = await response.json();

  const result = await sendRequest({ fingerprint });

  expect(result).toEqual({ kind: 'changedCertificate', fingerprint: newCertificate.fingerprint });
});

test('does not follow a redirect', async () => {
  server.setFaults({ redirect: true });

  expect(await sendRequest({ fingerprint: await fetchFingerprint() })).toMatchObject({
    status: 302,
  });
});

test('times out when the server does not respond', async () => {
  server.setFaults({ hang: true });

  const result = await sendRequest({ fingerprint: await fetchFingerprint(), timeoutMs: 50 });

  expect(result).toEqual({ kind: 'timeout' });
});

test('resolves a cancelled request as cancelled', async () => {
  const result = sendRequest({ requestId: 'slow' });

  transport.cancelRequest('slow');

  expect(await result).toEqual({ kind: 'cancelled' });
});

test('reports a stopped fake server as a refused connection', async () => {
  await listener.close();

  expect(await sendRequest()).toEqual({ kind: 'connectionRefused' });
});
