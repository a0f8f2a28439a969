import { type ApiResult, isCertificateError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import type { ConnectionFields } from '@/domain/connectionForm';
import { verifyCredentials } from '@/lib/api/session';
import type { Services } from '@/lib/device/services';

import { readStoredPassword } from './readStoredPassword';

export interface ConnectionDraft extends ConnectionFields {
  /** The connection that is being edited. */
  original: Connection | null;
  /** The certificate that the user has just chosen to trust. */
  acceptedFingerprint: string | null;
}

interface VerifiedSignIn {
  token: string;
  certificateFingerprint: string | null;
}

/** Signs in with `draft`. A stored password goes only to the host and certificate it was saved for. */
export async function verifyConnectionDraft(
  { transport, secretStore }: Services,
  { original, address, username, password, acceptedFingerprint }: ConnectionDraft,
): Promise<ApiResult<VerifiedSignIn>> {
  const stored = original?.host === address.host && acceptedFingerprint === null ? original : null;
  const effectivePassword = password || (stored && (await readStoredPassword(secretStore, stored)));
  if (!effectivePassword) return { ok: false, error: { kind: 'missingSecret' } };

  const credentials = { username, password: effectivePassword };
  async function signIn(certificateFingerprint: string | null): Promise<ApiResult<VerifiedSignIn>> {
    const endpoint = { ...address, certificateFingerprint };
    const result = await verifyCredentials(transport, endpoint, credentials);
    return result.ok
      ? { ok: true, value: { token: result.value, certificateFingerprint } }
      : result;
  }

  // An accepted certificate is pinned only if the system does not trust it, so renewals keep working.
  const result = await signIn(stored?.certificateFingerprint ?? null);
  const needsPin =
    !result.ok &&
    isCertificateError(result.error) &&
    result.error.fingerprint === acceptedFingerprint;
  return needsPin ? signIn(acceptedFingerprint) : result;
}
