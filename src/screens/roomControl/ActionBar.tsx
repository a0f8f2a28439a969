import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LOCK_KINDS } from '@/domain/computer';
import { getAggregateLockState } from '@/domain/lockState';
import type { Scope } from '@/domain/scope';
import { getPendingChannels } from '@/domain/tracking';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useAppContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { colors, layout, radii } from '@/theme/theme';

import { LockToggle, toggleStyle } from './LockToggle';
import { useIsRoomLoaded, useRoomState, useScope } from './roomContext';
import type { RoomSheet } from './sheets/RoomSheets';
import { ACTION_BAR_MARGIN, ACTION_BAR_PADDING, TOGGLE_GAP, useRoomLayout } from './useRoomLayout';

export function ActionBar({ onOpenSheet }: { onOpenSheet(sheet: RoomSheet): void }): ReactElement {
  const { t } = useTranslation();
  const { toggleWidth, maxActionBarHeight } = useRoomLayout();
  const scope = useScope();
  const isOnline = useIsOnline();
  const isLoaded = useIsRoomLoaded();
  const tracking = useRoomState((state) => state.tracking);
  const sendingChannels = useRoomState((state) => state.sendingChannels);
  const pendingChannels = useMemo(
    () => getPendingChannels(tracking, scope.computers),
    [scope, tracking],
  );
  const disabled = !isOnline || !isLoaded;

  return (
    <Bar style={[styles.bar, { maxHeight: maxActionBarHeight }]}>
      <View style={styles.header}>
        {isOnline ? (
          <>
            <ScopeLabel scope={scope} isLoaded={isLoaded} />
            <Button
              variant="link"
              icon="lightning-bolt-outline"
              label={t('room.presets')}
              disabled={disabled}
              onPress={() => onOpenSheet({ type: 'presets' })}
            />
          </>
        ) : (
          <OfflineLabel />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.toggles} alwaysBounceVertical={false}>
        {LOCK_KINDS.map((lock) => (
          <LockToggle
            key={lock}
            lock={lock}
            {...getAggregateLockState(scope.computers, lock)}
            isPending={pendingChannels.has(lock) || sendingChannels.includes(lock)}
            disabled={disabled}
            width={toggleWidth}
            onOpenSheet={onOpenSheet}
          />
        ))}
        <Touchable
          disabled={disabled}
          style={[toggleStyle, styles.power, { width: toggleWidth }]}
          onPress={() => onOpenSheet({ type: 'power' })}
        >
          <Icon name="power" />
          <Text variant="captionStrong">{t('power.title')}</Text>
        </Touchable>
      </ScrollView>
    </Bar>
  );
}

function ScopeLabel({ scope, isLoaded }: { scope: Scope; isLoaded: boolean }): ReactElement {
  const { t } = useTranslation();
  const count = scope.computers.length;
  const isRoom = scope.kind === 'room';
  return (
    <View style={styles.label} accessible>
      <Text variant="heading">
        {isRoom ? t('room.scope') : t('common.selectedCount', { count })}
      </Text>
      {isRoom && isLoaded && (
        <Text variant="caption" color="secondaryText">
          {t('common.computerCount', { count })}
        </Text>
      )}
    </View>
  );
}

function OfflineLabel(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const fetchedAt = useRoomState((state) => state.fetchedAt);
  useAnnouncement(t('errors.offline.title'));
  return (
    <View style={[styles.label, styles.offline]} accessible role="alert">
      <Icon name="wifi-off" size={20} color="error" />
      <Text variant="heading" style={styles.offlineTitle}>
        {t('errors.offline.title')}
      </Text>
      {fetchedAt !== null && (
        <Text variant="caption" color="secondaryText">
          {t('common.lastUpdated', { time: formatDateTime(fetchedAt) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: ACTION_BAR_MARGIN,
    marginBottom: ACTION_BAR_MARGIN,
    paddingHorizontal: ACTION_BAR_PADDING,
    paddingBottom: ACTION_BAR_PADDING,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raisedSurface,
  },
  header: {
    minHeight: layout.touchTarget + 4,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingRight: 2,
  },
  label: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  offline: { alignItems: 'center', paddingRight: 6 },
  offlineTitle: { flexGrow: 1 },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: TOGGLE_GAP },
  power: { flexGrow: 1, backgroundColor: colors.primary, borderColor: colors.primary },
});
