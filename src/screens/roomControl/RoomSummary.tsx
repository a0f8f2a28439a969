import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { StatusPill } from '@/components/StatusPill';
import { useIsOnline } from '@/hooks/useAppContext';
import { useFontScale } from '@/hooks/useFontScale';
import { playSelectionHaptic } from '@/lib/device/haptics';
import { layout } from '@/theme/theme';

import { useIsRoomLoaded, useRoomControl, useRoomState } from './roomContext';

/** In a narrower window an icon replaces the words of the second pill. */
const MIN_WIDTH_FOR_WORDS = 360;
const MIN_WIDTH_FOR_ONE_LINE = 270;

/** The window's width, reduced by the enlargement of a bar's text. */
function useUnscaledWidth(): number {
  return useWindowDimensions().width / Math.min(useFontScale(), layout.maxBarFontScale);
}

/** Its height does not depend on what it shows, so the grid below never moves. */
export function RoomSummary(): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const fitsOneLine = useUnscaledWidth() >= MIN_WIDTH_FOR_ONE_LINE;
  const isLoaded = useIsRoomLoaded();
  const hasSelection = useRoomState(({ selectedIds }) => selectedIds.size > 0);

  function toggleAll(): void {
    playSelectionHaptic();
    if (hasSelection) control.clearSelection();
    else control.selectAll();
  }

  return (
    <Bar style={[styles.summary, fitsOneLine && styles.row]}>
      <View style={styles.pills}>
        <SummaryPills />
      </View>
      <Button
        variant="link"
        label={t(hasSelection ? 'room.selectNone' : 'room.selectAll')}
        disabled={!isLoaded}
        onPress={toggleAll}
      />
    </Bar>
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
  const isNarrow = useUnscaledWidth() < MIN_WIDTH_FOR_WORDS;
  if (isUpdating && isOnline) return <StatusPill tone="neutral" label={t('room.updating')} />;

  const isCurrent = isOnline && !hasPollError;
  const onlineComputers = computers.filter(({ online }) => online);
  const loggedInCount = onlineComputers.filter(({ loggedInUser }) => loggedInUser).length;
  const loggedInText = t('room.loggedInCount', { count: loggedInCount });
  return (
    <>
      <StatusPill
        tone={isCurrent && onlineComputers.length > 0 ? 'success' : 'neutral'}
        label={t('room.onlineCount', { count: onlineComputers.length, total: computers.length })}
      />
      <StatusPill
        tone={isCurrent ? 'primary' : 'neutral'}
        icon={isNarrow ? 'account' : undefined}
        label={isNarrow ? String(loggedInCount) : loggedInText}
        accessibilityLabel={loggedInText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', paddingHorizontal: layout.screenMargin - 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pills: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
});
