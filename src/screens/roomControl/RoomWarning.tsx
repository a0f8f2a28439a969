import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { findComputersWithLostLocks } from '@/domain/lostLocks';
import { useIsOnline } from '@/hooks/useAppContext';
import { describeNames } from '@/i18n/describeAction';

import { useRoomControl, useRoomState } from './roomContext';

/** What the polls have found: that the tiles are outdated, or that locks are missing. */
export function RoomWarning(): ReactElement | null {
  const { t } = useTranslation();
  const control = useRoomControl();
  const isOnline = useIsOnline();
  const pollError = useRoomState((state) => state.pollError);
  const staleSince = useRoomState((state) => state.pollError && state.fetchedAt);
  const computers = useRoomState((state) => state.computers);
  const tracking = useRoomState((state) => state.tracking);
  const unlockedComputers = useMemo(
    () => findComputersWithLostLocks(computers, tracking),
    [computers, tracking],
  );

  if (!isOnline) return null;
  if (pollError && staleSince) {
    return <StaleDataBanner error={pollError} fetchedAt={staleSince} onRetry={control.retryPoll} />;
  }
  if (unlockedComputers.length === 0) return null;
  return (
    <Banner
      tone="error"
      icon="lock-open-alert-outline"
      title={t('room.notice.lostLocks', { count: unlockedComputers.length })}
      message={describeNames(
        t,
        unlockedComputers.map(({ name }) => name),
      )}
      actions={[
        {
          label: t('batches.relock.command'),
          onPress: () => control.restoreLostLocks(unlockedComputers),
        },
      ]}
      onDismiss={control.dismissLostLocks}
    />
  );
}
