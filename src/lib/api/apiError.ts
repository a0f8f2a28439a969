import type { ApiError, ApiResult } from '@/domain/apiResult';

import { errorResponseSchema } from './responseSchemas';

/** Carries an ApiError through axios. Unlike an AxiosError it holds no request, so no password. */
export class ApiException extends Error {
  constructor(readonly error: ApiError) {
    super(`Request failed with error kind ${error.kind}`);
  }
}

const MAX_REASON_LENGTH = 300;

const ERROR_KINDS_BY_CODE = new Map<string, Extract<ApiError, { reason: unknown }>['kind']>([
  ['invalid_credentials', 'invalidCredentials'],
  // Mapped only after the silent sign-in, when the new token has been refused as well.
  ['session_expired', 'invalidCredentials'],
  ['forbidden', 'forbidden'],
  ['maintenance_expired', 'maintenanceExpired'],
  ['unsupported_interface', 'unsupportedInterface'],
  ['room_not_found', 'roomNotFound'],
  ['rate_limited', 'rateLimited'],
]);

export function mapErrorResponse(status: number, body: unknown): ApiError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  const kind = ERROR_KINDS_BY_CODE.get(error?.code ?? '');
  const reason = error?.message?.slice(0, MAX_REASON_LENGTH) ?? null;
  if (kind && status >= 400 && status < 500) return { kind, reason };
  // A proxy may refuse without the error body. Repeating such a sign-in could lock the account.
  if (status === 401) return { kind: 'invalidCredentials', reason };
  if (status === 403 && error) return { kind: 'forbidden', reason };
  if (status === 429) return { kind: 'rateLimited', reason };
  return { kind: 'unexpectedResponse' };
}

export async function toApiResult<Value>(request: Promise<Value>): Promise<ApiResult<Value>> {
  try {
    return { ok: true, value: await request };
  } catch (exception) {
    // axios throws its own exception for an aborted request.
    const error: ApiError =
      exception instanceof ApiException ? exception.error : { kind: 'connectionLost' };
    return { ok: false, error };
  }
}
