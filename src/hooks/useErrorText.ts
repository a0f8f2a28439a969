import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/apiResult';

export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do next, followed by the server's own reason if it gave one. */
  message: string;
}

export function useErrorText(): (error: ApiError) => ErrorText {
  const { t } = useTranslation();
  return (error) => {
    const message = t(`errors.${error.kind}.message`);
    const reason = 'reason' in error ? error.reason : null;
    return {
      title: t(`errors.${error.kind}.title`),
      message: reason ? `${message}\n${t('common.serverReason', { reason })}` : message,
    };
  };
}
