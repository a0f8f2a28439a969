import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CertificateError } from '@/domain/apiResult';

import { Fingerprint } from './Fingerprint';

interface CertificateComparisonProps {
  error: CertificateError;
  savedFingerprint: string | null;
}

/** The presented certificate's fingerprint, and the saved one if it has changed. */
export function CertificateComparison({
  error,
  savedFingerprint,
}: CertificateComparisonProps): ReactElement {
  const { t } = useTranslation();
  if (error.kind === 'untrustedCertificate' || savedFingerprint === null) {
    return <Fingerprint label={t('certificate.fingerprint')} fingerprint={error.fingerprint} />;
  }
  return (
    <>
      <Fingerprint label={t('certificate.newFingerprint')} fingerprint={error.fingerprint} />
      <Fingerprint label={t('certificate.savedFingerprint')} fingerprint={savedFingerprint} />
    </>
  );
}
