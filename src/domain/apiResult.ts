/** The server refused; `reason` is its own text, shown verbatim. */
type RefusalKind =
  | 'invalidCredentials'
  | 'forbidden'
  | 'maintenanceExpired'
  | 'unsupportedInterface'
  | 'roomNotFound'
  | 'rateLimited';

type FailureKind =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'unknownHost'
  | 'connectionRefused'
  | 'localNetworkDenied'
  | 'tlsFailure'
  | 'connectionLost'
  | 'responseTooLarge'
  | 'unexpectedResponse'
  | 'missingSecret';

export interface CertificateError {
  kind: 'untrustedCertificate' | 'changedCertificate';
  /** SHA-256 of the certificate that the server presented. */
  fingerprint: string;
}

export type ApiError =
  { kind: RefusalKind; reason: string | null } | { kind: FailureKind } | CertificateError;

export type ApiErrorKind = ApiError['kind'];

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; error: ApiError };

export function isCertificateError(error: ApiError): error is CertificateError {
  return 'fingerprint' in error;
}

/** Whether only a newly typed password can resolve `error`. */
export function isCredentialError(error: ApiError): boolean {
  return error.kind === 'invalidCredentials' || error.kind === 'missingSecret';
}

/** Whether `error` stops all requests of its connection until a sign-in succeeds. */
export function isBlockingError(error: ApiError): boolean {
  return (
    error.kind === 'maintenanceExpired' ||
    error.kind === 'unsupportedInterface' ||
    isCredentialError(error) ||
    isCertificateError(error)
  );
}

/** Whether the server may have executed a command that ended with `error`. */
export function isOutcomeUnknown(error: ApiError): boolean {
  return ['timeout', 'connectionLost', 'unexpectedResponse', 'responseTooLarge'].includes(
    error.kind,
  );
}
