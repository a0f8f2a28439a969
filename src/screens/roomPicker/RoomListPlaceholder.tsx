import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Message } from '@/components/MessageView';
import { Skeleton } from '@/components/Skeleton';
import type { ApiError } from '@/domain/apiResult';
import type { RoomList } from '@/domain/room';
import { useErrorText } from '@/hooks/useErrorText';
import { getErrorIcon } from '@/theme/icons';

interface RoomListPlaceholderProps {
  list: RoomList | null;
  error: ApiError | null;
  onRetry(): void;
}

/** Says why there is no room to show: loading, an error, no rooms, or no search result. */
export function RoomListPlaceholder({
  list,
  error,
  onRetry,
}: RoomListPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  if (list) {
    const cause = list.rooms.length === 0 ? 'empty' : 'noMatch';
    return (
      <Message
        icon={cause === 'empty' ? 'door-closed' : 'magnify'}
        title={t(`rooms.${cause}.title`)}
        message={t(`rooms.${cause}.message`)}
      />
    );
  }
  if (error === null) return <Skeleton itemCount={6} itemWidth="100%" itemHeight={72} />;
  return (
    <Message
      icon={getErrorIcon(error)}
      tone="error"
      {...getErrorText(error)}
      details={
        error.kind !== 'offline' && (
          <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
        )
      }
    />
  );
}
