import type { HttpRequest } from '../../src/lib/device/httpTransport';
import { TEACHER_ACCOUNT } from './accounts';
import type { FakeServer } from './createFakeServer';

/** Sends a POST if `body` is given, otherwise a GET. `path` is relative to `/api/v1`. */
export type CallApi = (path: string, body?: unknown) => Promise<Response>;

export function createClient(server: FakeServer, token = ''): CallApi {
  return async (path, body) =>
    server.app.request(`/api/v1${path}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
}

export async function signIn(server: FakeServer, credentials = TEACHER_ACCOUNT): Promise<CallApi> {
  const response = await createClient(server)('/session', credentials);
  const { token } = (await response.json()) as { token: string };
  return createClient(server, token);
}

/** A valid sign-in request, for tests of `HttpTransport` implementations. */
export function createSignInRequest(host: string, overrides?: Partial<HttpRequest>): HttpRequest {
  return {
    requestId: 'request-1',
    url: `https://${host}/api/v1/session`,
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(TEACHER_ACCOUNT),
    fingerprint: null,
    timeoutMs: 15_000,
    maxResponseBytes: 1000,
    ...overrides,
  };
}
