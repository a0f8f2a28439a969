import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/apiResult';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getErrorIcon } from '@/theme/icons';

import { Banner } from './Banner';

interface StaleDataBannerProps {
  error: ApiError;
  fetchedAt: number;
  onRetry(): void;
}

/** Says why the data on screen could not be refreshed, and how old it is. */
export function StaleDataBanner({ error, fetchedAt, onRetry }: StaleDataBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return (
    <Banner
      tone="error"
      icon={getErrorIcon(error)}
      title={t(`errors.${error.kind}.title`)}
      message={t('common.lastUpdated', { time: formatDateTime(fetchedAt) })}
      actions={error.kind === 'offline' ? [] : [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
