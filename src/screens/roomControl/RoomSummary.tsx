import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { StatusPill } from '@/components/StatusPill';
import { useIsOnline } from '@/hooks/useAppContext';
import { playSelectionHaptic } from '@/lib/device/haptics';
import { layout } from '@/theme/theme';

import { useRoomControl, useRoomState } from './roomContext';

/** One line whatever it shows, so the grid below never moves. */
export function RoomSummary(): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const isLoaded = useRoomState(({ fetchedAt }) => fetchedAt !== null);
  const hasSelection = useRoomState(({ selectedIds }) => selectedIds.size > 0);

  function toggleAll(): void {
    playSelectionHaptic();
    if (hasSelection) control.clearSelection();
    else control.selectAll();
  }

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        <SummaryPills />
      </ScrollView>
      <Button
        variant="link"
        label={t(hasSelection ? 'room.selectNone' : 'room.selectAll')}
        disabled={!isLoaded}
        onPress={toggleAll}
      />
    </View>
  );
}

function SummaryPills(): ReactElement {
  const { t } = useTranslation();
  const computers = [...useRoomState((state) => state.computers).values()];
  const isUpdating = useRoomState(
    ({ fetchedAt, isOutdated, pollError }) => fetchedAt === null || (isOutdated && !pollError),
  );
  const hasPollError = useRoomState(({ pollError }) => pollError !== null);
  const isOnline = useIsOnline();
  if (isUpdating && isOnline) return <StatusPill tone="neutral" label={t('room.updating')} />;

  const isCurrent = isOnline && !hasPollError;
  const onlineComputers = computers.filter(({ online }) => online);
  const loggedInCount = onlineComputers.filter(({ loggedInUser }) => loggedInUser).length;
  return (
    <>
      <StatusPill
        tone={isCurrent && onlineComputers.length > 0 ? 'success' : 'neutral'}
        label={t('room.onlineCount', { count: onlineComputers.length, total: computers.length })}
      />
      <StatusPill
        tone={isCurrent ? 'primary' : 'neutral'}
        label={t('room.loggedInCount', { count: loggedInCount })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.screenMargin,
    paddingRight: 10,
  },
  pills: { gap: 6 },
});
