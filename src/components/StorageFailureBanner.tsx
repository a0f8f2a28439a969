import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

export function StorageFailureBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      title={t('common.storageFailure.title')}
      message={t('common.storageFailure.message')}
    />
  );
}
