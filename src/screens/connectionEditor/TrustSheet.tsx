import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { CertificateComparison } from '@/components/CertificateComparison';
import { SheetHeader } from '@/components/SheetHeader';
import type { CertificateError } from '@/domain/apiResult';

interface TrustSheetProps {
  error: CertificateError;
  host: string;
  savedFingerprint: string | null;
  onTrust(): void;
  onCancel(): void;
}

export function TrustSheet({
  error,
  host,
  savedFingerprint,
  onTrust,
  onCancel,
}: TrustSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet onDismiss={onCancel}>
      <SheetHeader
        icon="shield-alert-outline"
        tone={error.kind === 'changedCertificate' ? 'error' : 'lock'}
        title={t(`certificate.${error.kind}.title`)}
        message={t(`certificate.${error.kind}.message`, { host })}
      />
      <CertificateComparison error={error} savedFingerprint={savedFingerprint} />
      <Button label={t('certificate.trust')} onPress={onTrust} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </BottomSheet>
  );
}
