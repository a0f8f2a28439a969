import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { HttpRequest } from '../../src/lib/device/httpTransport';
import { generateCertificate, type ReplaceableCertificate } from './certificate';
import { createControlRoutes } from './controlRoutes';
import type { FakeServer } from './createFakeServer';
import { dispatchRequest } from './dispatchRequest';

export interface ListenOptions {
  /** 0 selects a free port. */
  port?: number;
  hostname?: string;
}

export interface Listener {
  readonly port: number;
  /** Also drops open connections, including those of hanging requests. */
  close(): Promise<void>;
}

export interface HttpsListener extends Listener, ReplaceableCertificate {
  readonly certificatePem: string;
}

function createRequestListener(app: Hono): RequestListener {
  // By default the adapter replaces the global Request and Response, which tests share.
  return getRequestListener(app.fetch, { overrideGlobalObjects: false });
}

async function startListening(
  nodeServer: Server,
  { port = 0, hostname = '127.0.0.1' }: ListenOptions,
): Promise<Listener> {
  await once(nodeServer.listen(port, hostname), 'listening');
  return {
    port: (nodeServer.address() as AddressInfo).port,
    async close() {
      nodeServer.close();
      nodeServer.closeAllConnections();
      await once(nodeServer, 'close');
    },
  };
}

/** Serves the API over TLS with a new self-signed certificate. */
export async function listenHttps(
  server: FakeServer,
  options: ListenOptions = {},
): Promise<HttpsListener> {
  let certificate = await generateCertificate();
  const nodeServer = createHttpsServer(
    { cert: certificate.certificatePem, key: certificate.privateKeyPem },
    createRequestListener(server.app),
  );
  const { port, close } = await startListening(nodeServer, options);

  return {
    port,
    close,
    get fingerprint() {
      return certificate.fingerprint;
    },
    get certificatePem() {
      return certificate.certificatePem;
    },
    async replaceCertificate() {
      certificate = await generateCertificate();
      nodeServer.setSecureContext({
        cert: certificate.certificatePem,
        key: certificate.privateKeyPem,
      });
      return certificate.fingerprint;
    },
  };
}

function createSimulatedCertificate(): ReplaceableCertificate {
  const certificate = {
    fingerprint: randomBytes(32).toString('hex'),
    async replaceCertificate(): Promise<string> {
      certificate.fingerprint = randomBytes(32).toString('hex');
      return certificate.fingerprint;
    },
  };
  return certificate;
}

/**
 * Serves the API, the preview transport's endpoint and the control routes without TLS.
 * Pass an `HttpsListener` as `certificate` to make the preview report its fingerprint.
 */
export function listenHttp(
  server: FakeServer,
  options: ListenOptions & { certificate?: ReplaceableCertificate } = {},
): Promise<Listener> {
  const { certificate = createSimulatedCertificate() } = options;
  const app = new Hono();
  app.use(cors());
  app.route('/', server.app);
  app.route('/control', createControlRoutes(server, certificate));

  // The request and its result travel as JSON, because a browser hides redirects from fetch.
  app.post('/preview', async (context) => {
    const request = await context.req.json<HttpRequest>();
    const presentedCertificate = { fingerprint: certificate.fingerprint, isTrusted: false };
    return context.json(await dispatchRequest(server, presentedCertificate, request));
  });

  return startListening(createHttpServer(createRequestListener(app)), options);
}
