import { createHash } from 'node:crypto';

import type {
  HttpRequest,
  HttpResult,
  HttpTransport,
  TransportFailureKind,
} from '@/lib/device/httpTransport';

import type { FakeServer } from '../../dev/fakeServer/createFakeServer';
import { dispatchRequest } from '../../dev/fakeServer/dispatchRequest';
import { PendingRequests } from '../../dev/fakeServer/PendingRequests';
import type { PresentedCertificate } from '../../dev/fakeServer/pinning';

interface Endpoint {
  server: FakeServer;
  certificate: PresentedCertificate;
}

/** Lower-cases `host` and removes the default port. */
function normalizeHost(host: string): string {
  return new URL(`https://${host}`).host.toLowerCase();
}

/** Routes requests to fake servers without sockets, using only microtasks and global timers. */
export class InProcessTransport implements HttpTransport {
  private readonly endpointsByHost = new Map<string, Endpoint>();
  private readonly pendingRequests = new PendingRequests();
  private failureKind: TransportFailureKind | null = null;

  get pendingRequestCount(): number {
    return this.pendingRequests.size;
  }

  /** `host` is `host` or `host:port`. `fingerprint` defaults to a hash of `host`. */
  addServer(
    host: string,
    server: FakeServer,
    {
      fingerprint = createHash('sha256').update(host).digest('hex'),
      isTrusted = true,
    }: Partial<PresentedCertificate> = {},
  ): void {
    const certificate = { fingerprint, isTrusted };
    this.endpointsByHost.set(normalizeHost(host), { server, certificate });
  }

  /** Merges `certificate` into the one that `host` presents. */
  setCertificate(host: string, certificate: Partial<PresentedCertificate>): void {
    const endpoint = this.endpointsByHost.get(normalizeHost(host));
    if (!endpoint) throw new RangeError(`Unknown host "${host}"; call addServer first`);
    endpoint.certificate = { ...endpoint.certificate, ...certificate };
  }

  /** Fails every later request immediately with `kind`, before a server receives it. */
  setFailure(kind: TransportFailureKind | null): void {
    this.failureKind = kind;
  }

  sendRequest(request: HttpRequest): Promise<HttpResult> {
    return this.pendingRequests.runRequest(request, () => this.routeRequest(request));
  }

  cancelRequest(requestId: string): void {
    this.pendingRequests.cancelRequest(requestId);
  }

  private async routeRequest(request: HttpRequest): Promise<HttpResult> {
    if (this.failureKind) return { kind: this.failureKind };
    const endpoint = this.endpointsByHost.get(normalizeHost(new URL(request.url).host));
    if (!endpoint) return { kind: 'unknownHost' };
    return dispatchRequest(endpoint.server, endpoint.certificate, request);
  }
}
