import type { HttpResult } from '../../src/lib/device/httpTransport';

export interface PresentedCertificate {
  fingerprint: string;
  /** Whether the client's trust store accepts it for the requested host. */
  isTrusted: boolean;
}

/** The pinning rules of `HttpTransport`. Returns null if the request may be sent. */
export function findCertificateFailure(
  pinnedFingerprint: string | null,
  { fingerprint, isTrusted }: PresentedCertificate,
): HttpResult | null {
  if (pinnedFingerprint === null) {
    return isTrusted ? null : { kind: 'untrustedCertificate', fingerprint };
  }
  return pinnedFingerprint === fingerprint ? null : { kind: 'changedCertificate', fingerprint };
}
