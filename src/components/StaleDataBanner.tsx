import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/apiResult';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorText } from '@/hooks/useErrorText';
import { getErrorIcon } from '@/theme/icons';

import { Banner } from './Banner';

interface StaleDataBannerProps {
  error: ApiError;
  fetchedAt: number;
  onRetry(): void;
}

/** Says why the data on screen could not be refreshed, how old it is and what to do. */
export function StaleDataBanner({ error, fetchedAt, onRetry }: StaleDataBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { title, message } = useErrorText()(error);
  return (
    <Banner
      tone="error"
      icon={getErrorIcon(error)}
      title={title}
      message={`${t('common.lastUpdated', { time: formatDateTime(fetchedAt) })}\n${message}`}
      actions={error.kind === 'offline' ? [] : [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
