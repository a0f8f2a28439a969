import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { listenHttp, listenHttps } from '../../dev/fakeServer/listen';
import { createSignInRequest } from '../../dev/fakeServer/testClient';
import { NodeTlsTransport } from './NodeTlsTransport';

let server;
let listener;

beforeEach(async () => {
  server = createFakeServer();
  listener = await listenHttps(server);
});

afterEach(() => listener.close());

function createRequest(overrides = {}) {
  return createSignInRequest(`127.0.0.1:${listener.port}`, overrides);
}

function sendPinnedRequest(overrides = {}, transport = new NodeTlsTransport()) {
  return transport.sendRequest(createRequest({ fingerprint: listener.fingerprint, ...overrides }));
}

function createTrustingTransport() {
  return new NodeTlsTransport({ trustedCertificates: [listener.certificatePem] });
}

async function waitForRequest() {
  while (server.requests.length === 0) await new Promise((resolve) => setImmediate(resolve));
}

test('refuses an untrusted certificate before the server receives the request', async () => {
  const result = await new NodeTlsTransport().sendRequest(createRequest());

  expect(result).toEqual({ kind: 'untrustedCertificate', fingerprint: listener.fingerprint });
  expect(server.requests).toEqual([]);
});

test('accepts a trusted certificate without a pin', async () => {
  const result = await createTrustingTransport().sendRequest(createRequest());

  expect(result).toMatchObject({ kind: 'response', status: 200 });
});

test('refuses a trusted certificate that does not name the host', async () => {
  const request = createSignInRequest(`localhost:${listener.port}`);

  const result = await createTrustingTransport().sendRequest(request);

  expect(result).toEqual({ kind: 'untrustedCertificate', fingerprint: listener.fingerprint });
});

test('sends the request when the certificate is pinned', async () => {
  const result = await sendPinnedRequest();

  expect(JSON.parse(result.body)).toEqual({ token: expect.any(String) });
  expect(server.requests[0].body).toEqual(TEACHER_ACCOUNT);
});

test('ignores the host name when the certificate is pinned', async () => {
  const url = `https://localhost:${listener.port}/api/v1/session`;

  expect(await sendPinnedRequest({ url })).toMatchObject({ status: 200 });
});

test('refuses a replaced certificate after a successful request', async () => {
  const transport = new NodeTlsTransport();
  const request = createRequest({ fingerprint: listener.fingerprint });
  await transport.sendRequest(request);
  const newFingerprint = await listener.replaceCertificate();

  const result = await transport.sendRequest(request);

  expect(result).toEqual({ kind: 'changedCertificate', fingerprint: newFingerprint });
  expect(server.requests).toHaveLength(1);
});

test('refuses a trusted certificate that differs from the pin', async () => {
  const request = createRequest({ fingerprint: 'a'.repeat(64) });

  const result = await createTrustingTransport().sendRequest(request);

  expect(result).toEqual({ kind: 'changedCertificate', fingerprint: listener.fingerprint });
});

test('does not follow a redirect', async () => {
  server.setFaults({ redirect: true });

  expect(await sendPinnedRequest()).toMatchObject({ status: 302 });
  expect(server.requests).toHaveLength(1);
});

test('times out when the server does not respond', async () => {
  server.setFaults({ hang: true });

  expect(await sendPinnedRequest({ timeoutMs: 50 })).toEqual({ kind: 'timeout' });
});

test('resolves a cancelled request as cancelled', async () => {
  server.setFaults({ hang: true });
  const transport = new NodeTlsTransport();
  const result = sendPinnedRequest({ requestId: 'slow' }, transport);
  await waitForRequest();

  transport.cancelRequest('slow');

  expect(await result).toEqual({ kind: 'cancelled' });
});

test('refuses a response above maxResponseBytes', async () => {
  expect(await sendPinnedRequest({ maxResponseBytes: 10 })).toEqual({ kind: 'responseTooLarge' });
});

test('reports a connection that drops after the request as lost', async () => {
  server.setFaults({ hang: true });
  const result = sendPinnedRequest();
  await waitForRequest();

  await listener.close();

  expect(await result).toEqual({ kind: 'connectionLost' });
});

test('reports a closed port as refused', async () => {
  await listener.close();

  expect(await sendPinnedRequest()).toEqual({ kind: 'connectionRefused' });
});

test('reports a port without TLS as a TLS failure', async () => {
  await listener.close();
  listener = await listenHttp(server);

  expect(await new NodeTlsTransport().sendRequest(createRequest())).toEqual({ kind: 'tlsFailure' });
});
