import type { HttpRequest, HttpResult, HttpTransport } from '../../src/lib/device/httpTransport';
import { PendingRequests } from '../fakeServer/PendingRequests';

/**
 * A transport for the browser and Expo Go, which lack the native module. Every request goes to
 * the fake server at `httpOrigin`, never to the host in `request.url`. The fake server checks
 * `request.fingerprint` against its current certificate before it handles the request.
 */
export function createPreviewTransport(httpOrigin: string): HttpTransport {
  const pendingRequests = new PendingRequests();

  async function forwardRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResult> {
    try {
      const body = JSON.stringify(request);
      const response = await fetch(`${httpOrigin}/preview`, { method: 'POST', body, signal });
      return (await response.json()) as HttpResult;
    } catch {
      // fetch does not report the cause; the usual one is that the fake server is not running.
      return { kind: 'connectionRefused' };
    }
  }

  return {
    sendRequest: (request) =>
      pendingRequests.runRequest(request, (signal) => forwardRequest(request, signal)),
    cancelRequest: (requestId) => pendingRequests.cancelRequest(requestId),
  };
}
