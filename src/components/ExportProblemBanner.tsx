import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportProblem } from '@/hooks/useExport';

import { Banner } from './Banner';

interface ExportProblemBannerProps {
  problem: ExportProblem;
  /** Offered in place of a mail that cannot be sent. */
  onShare(): void;
  onDismiss(): void;
}

export function ExportProblemBanner({
  problem,
  onShare,
  onDismiss,
}: ExportProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const shareAction = { label: t('exporting.shareInstead'), onPress: onShare };
  return (
    <Banner
      tone="error"
      title={t(`exporting.problems.${problem}.title`)}
      message={t(`exporting.problems.${problem}.message`)}
      actions={problem === 'noMailAccount' ? [shareAction] : []}
      onDismiss={onDismiss}
    />
  );
}
