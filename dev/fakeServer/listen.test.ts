import { X509Certificate } from 'node:crypto';

import { createFakeServer } from './createFakeServer';
import { listenHttp, listenHttps } from './listen';

let listener;

afterEach(() => listener.close());

test('reports the SHA-256 fingerprint of the current certificate', async () => {
  listener = await listenHttps(createFakeServer());

  await listener.replaceCertificate();

  const { fingerprint256 } = new X509Certificate(listener.certificatePem);
  expect(listener.fingerprint).toBe(fingerprint256.replaceAll(':', '').toLowerCase());
});

test('rejects when the port is in use', async () => {
  listener = await listenHttp(createFakeServer());

  const result = listenHttps(createFakeServer(), { port: listener.port });

  await expect(result).rejects.toMatchObject({ code: 'EADDRINUSE', port: listener.port });
});

test('allows cross-origin API requests over HTTP', async () => {
  listener = await listenHttp(createFakeServer());

  const response = await fetch(`http://127.0.0.1:${listener.port}/api/v1/rooms`);

  expect(response.status).toBe(401);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
