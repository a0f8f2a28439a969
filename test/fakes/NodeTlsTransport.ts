import type { IncomingMessage } from 'node:http';
import { request as createHttpsRequest } from 'node:https';
import type { TLSSocket } from 'node:tls';

import type {
  HttpRequest,
  HttpResult,
  HttpTransport,
  TransportFailureKind,
} from '@/lib/device/httpTransport';

import { computeFingerprint } from '../../dev/fakeServer/certificate';
import { PendingRequests } from '../../dev/fakeServer/PendingRequests';
import { findCertificateFailure } from '../../dev/fakeServer/pinning';

function getConnectFailureKind({ syscall }: NodeJS.ErrnoException): TransportFailureKind {
  if (syscall === 'getaddrinfo') return 'unknownHost';
  return syscall === 'connect' ? 'connectionRefused' : 'tlsFailure';
}

async function readResponse(response: IncomingMessage, maxBytes: number): Promise<HttpResult> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) return { kind: 'responseTooLarge' };
    chunks.push(chunk);
  }
  const body = Buffer.concat(chunks).toString('utf8');
  return { kind: 'response', status: Number(response.statusCode), body };
}

/** Applies the native module's rules over real TLS. Use it with real timers. */
export class NodeTlsTransport implements HttpTransport {
  private readonly pendingRequests = new PendingRequests();
  private readonly trustedCertificates: string[];

  /** `trustedCertificates` (PEM) is the whole trust store; the system's roots are not used. */
  constructor({ trustedCertificates = [] }: { trustedCertificates?: string[] } = {}) {
    this.trustedCertificates = trustedCertificates;
  }

  sendRequest(request: HttpRequest): Promise<HttpResult> {
    return this.pendingRequests.runRequest(request, (signal) => this.sendOverTls(request, signal));
  }

  cancelRequest(requestId: string): void {
    this.pendingRequests.cancelRequest(requestId);
  }

  private sendOverTls(request: HttpRequest, signal: AbortSignal): Promise<HttpResult> {
    return new Promise((resolve) => {
      let isConnected = false;
      const clientRequest = createHttpsRequest(request.url, {
        method: request.method,
        headers: request.headers,
        signal,
        // A pooled connection would skip the certificate check.
        agent: false,
        minVersion: 'TLSv1.2',
        ca: this.trustedCertificates,
        // The secureConnect listener decides, before any byte of the request is written.
        rejectUnauthorized: false,
      });

      clientRequest.on('socket', (socket: TLSSocket) => {
        socket.on('secureConnect', () => {
          isConnected = true;
          const certificateFailure = findCertificateFailure(request.fingerprint, {
            fingerprint: computeFingerprint(socket.getPeerCertificate().raw),
            isTrusted: socket.authorized,
          });
          if (certificateFailure) resolve(certificateFailure);
          else clientRequest.end(request.body ?? undefined);
        });
      });
      clientRequest.on('response', (response) => {
        readResponse(response, request.maxResponseBytes).then(resolve, () =>
          resolve({ kind: 'connectionLost' }),
        );
      });
      clientRequest.on('error', (error) => {
        resolve({ kind: isConnected ? 'connectionLost' : getConnectFailureKind(error) });
      });
    });
  }
}
