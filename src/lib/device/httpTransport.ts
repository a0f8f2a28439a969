export interface HttpRequest {
  requestId: string;
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body: string | null;
  /** SHA-256 of the only accepted leaf certificate, as 64 lower-case hex digits; null for system trust. */
  fingerprint: string | null;
  /** Covers the whole call, from name resolution to the last byte. */
  timeoutMs: number;
  maxResponseBytes: number;
}

export type TransportFailureKind =
  | 'timeout'
  | 'cancelled'
  | 'unknownHost'
  /** No TCP connection: refused, or no route to the host. */
  | 'connectionRefused'
  | 'localNetworkDenied'
  /** The handshake failed for a reason other than trust, such as a port without TLS. */
  | 'tlsFailure'
  /** Any other I/O failure; the server may have received the request. */
  | 'connectionLost'
  | 'responseTooLarge';

export type HttpResult =
  | { kind: 'response'; status: number; body: string }
  /** `fingerprint` is the presented leaf's. The server received no request. */
  | { kind: 'untrustedCertificate'; fingerprint: string }
  | { kind: 'changedCertificate'; fingerprint: string }
  | { kind: TransportFailureKind };

/** HTTPS with certificate pinning, and without redirects, cookies, caching or replays. */
export interface HttpTransport {
  /** Resolves for every network outcome; it rejects only for an invalid `request`. */
  sendRequest(request: HttpRequest): Promise<HttpResult>;
  /** Makes the request resolve as `cancelled`. An unknown `requestId` is ignored. */
  cancelRequest(requestId: string): void;
}
