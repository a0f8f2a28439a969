import type { HttpRequest, HttpResult } from '../../src/lib/device/httpTransport';
import type { FakeServer } from './createFakeServer';
import { findCertificateFailure, type PresentedCertificate } from './pinning';

/** Handles `request` in memory, as if `server` had presented `certificate` in a TLS handshake. */
export async function dispatchRequest(
  server: FakeServer,
  certificate: PresentedCertificate,
  request: HttpRequest,
): Promise<HttpResult> {
  const certificateFailure = findCertificateFailure(request.fingerprint, certificate);
  if (certificateFailure) return certificateFailure;

  const { url, method, headers, body } = request;
  const response = await server.app.request(url, { method, headers, body });
  const responseBody = await response.text();
  if (Buffer.byteLength(responseBody) > request.maxResponseBytes) {
    return { kind: 'responseTooLarge' };
  }
  return { kind: 'response', status: response.status, body: responseBody };
}
