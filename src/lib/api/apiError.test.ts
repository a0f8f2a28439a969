import { ApiException, mapErrorResponse, toApiResult } from './apiError';

function createBody(code: string, message: unknown = 'Reason') {
  return { error: { code, message } };
}

test.each([
  [401, 'invalid_credentials', 'invalidCredentials'],
  [403, 'forbidden', 'forbidden'],
  [403, 'maintenance_expired', 'maintenanceExpired'],
  [400, 'unsupported_interface', 'unsupportedInterface'],
  [404, 'room_not_found', 'roomNotFound'],
  [429, 'rate_limited', 'rateLimited'],
  [401, 'unlisted_code', 'invalidCredentials'],
  [403, 'unlisted_code', 'forbidden'],
])('%i %s is %s with the server’s reason', (status, code, kind) => {
  expect(mapErrorResponse(status, createBody(code))).toEqual({ kind, reason: 'Reason' });
});

test.each([
  [500, createBody('internal_error')],
  [503, createBody('maintenance_expired')],
  [400, createBody('constructor')],
  [302, ''],
  [204, ''],
  [403, '<html>Blocked by the web filter</html>'],
  [404, '<html>Not found</html>'],
  [502, '<html>Bad gateway</html>'],
])('%i %j is an unexpected response', (status, body) => {
  expect(mapErrorResponse(status, body)).toEqual({ kind: 'unexpectedResponse' });
});

test.each([
  [401, 'invalidCredentials'],
  [429, 'rateLimited'],
])('%i from a proxy, without the error body, is %s', (status, kind) => {
  expect(mapErrorResponse(status, '<html></html>')).toEqual({ kind, reason: null });
});

test('a blank reason is no reason', () => {
  expect(mapErrorResponse(403, createBody('forbidden', ' ')).reason).toBeNull();
});

test('a long reason is cut to 300 characters', () => {
  expect(mapErrorResponse(403, createBody('forbidden', 'x'.repeat(5000))).reason).toHaveLength(300);
});

test('toApiResult returns the error of an ApiException', async () => {
  const result = await toApiResult(Promise.reject(new ApiException({ kind: 'timeout' })));

  expect(result).toEqual({ ok: false, error: { kind: 'timeout' } });
});

test('toApiResult keeps nothing of any other exception', async () => {
  const result = await toApiResult(Promise.reject(new Error('Invalid body {"password":"x"}')));

  expect(result).toEqual({ ok: false, error: { kind: 'connectionLost' } });
});
