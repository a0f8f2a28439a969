import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { BottomOverlay } from '@/components/BottomOverlay';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { Text } from '@/components/Text';
import type { ApiError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import type { Room } from '@/domain/room';
import { createRoomSearch, groupRoomsByBuilding } from '@/domain/roomSearch';
import { useConnectionRooms, useIsOnline, useRefreshError, useStores } from '@/hooks/useAppContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useRootNavigation } from '@/navigation/routes';
import { colors, layout, radii } from '@/theme/theme';

import { LastRoomCard } from './LastRoomCard';
import { RoomCard } from './RoomCard';
import { RoomListPlaceholder } from './RoomListPlaceholder';
import { RoomSearchField } from './RoomSearchField';

interface RoomBrowserProps {
  connection: Connection;
  scanError: ApiError | undefined;
  onDismissScanError(): void;
}

export function RoomBrowser({
  connection,
  scanError,
  onDismissScanError,
}: RoomBrowserProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useRootNavigation();
  const { refreshRooms } = useStores().rooms.getState();
  const connectionId = connection.id;
  const { list, error: fetchError } = useConnectionRooms(connectionId);
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const [isPulling, setIsPulling] = useState(false);

  const error = useRefreshError(fetchError);
  const hasRooms = Boolean(list?.rooms.length);
  const searchRooms = useMemo(() => createRoomSearch(list?.rooms ?? []), [list]);
  const sections = useMemo(
    () =>
      groupRoomsByBuilding(searchRooms(query)).map(({ building, rooms }) => ({
        key: building ?? '',
        building,
        data: rooms,
      })),
    [query, searchRooms],
  );
  const lastRoom = query.trim()
    ? undefined
    : list?.rooms.find(({ serverRoomId }) => serverRoomId === connection.lastServerRoomId);

  const openRoom = useCallback(
    (room: Room) => navigation.navigate('RoomControl', { connectionId, room }),
    [connectionId, navigation],
  );

  async function reloadRooms(): Promise<void> {
    setIsPulling(true);
    await refreshRooms(connectionId);
    setIsPulling(false);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="display" role="heading" style={styles.title}>
          {t('rooms.title')}
        </Text>
        {hasRooms && (
          <Button
            variant="link"
            icon="printer-outline"
            label={t('rooms.doorSigns')}
            onPress={() => navigation.navigate('DoorSigns', { connectionId })}
          />
        )}
      </View>
      {hasRooms && <RoomSearchField query={query} onChangeQuery={setQuery} />}
      {lastRoom && <LastRoomCard room={lastRoom} disabled={!isOnline} onOpen={openRoom} />}
    </View>
  );

  return (
    <View style={styles.browser}>
      <SectionList
        sections={sections}
        keyExtractor={({ serverRoomId }) => serverRoomId}
        renderItem={({ item }) => <RoomCard room={item} disabled={!isOnline} onOpen={openRoom} />}
        renderSectionHeader={({ section }) => (
          <SectionLabel>
            {section.building ?? t(sections.length > 1 ? 'rooms.noBuilding' : 'rooms.title')}
          </SectionLabel>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<RoomListPlaceholder list={list} error={error} onRetry={reloadRooms} />}
        refreshControl={
          <RefreshControl
            refreshing={isPulling}
            onRefresh={reloadRooms}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.control}
          />
        }
        contentContainerStyle={[styles.list, hasRooms && error && styles.listWithBanner]}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={14}
        windowSize={5}
      />
      <BottomOverlay>
        {scanError && (
          <Banner tone="error" {...getErrorText(scanError)} onDismiss={onDismissScanError} />
        )}
        {list && error && (
          <StaleDataBanner error={error} fetchedAt={list.fetchedAt} onRetry={reloadRooms} />
        )}
        <Button
          icon="qrcode-scan"
          label={t('common.scanQr')}
          style={styles.scanButton}
          onPress={() => navigation.navigate('Scanner', { connectionId })}
        />
      </BottomOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  // The bottom padding lets the content scroll clear of the overlay.
  list: { flexGrow: 1, paddingHorizontal: layout.screenMargin, paddingBottom: 80 },
  listWithBanner: { paddingBottom: 260 },
  header: { paddingTop: 12 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 10,
  },
  // As tall as the button beside it, so that the title stays put when the rooms arrive.
  title: { paddingVertical: 6 },
  scanButton: {
    alignSelf: 'center',
    marginBottom: 4,
    paddingHorizontal: 26,
    borderRadius: radii.pill,
    boxShadow: `0 4px 24px 8px ${colors.shadow}`,
  },
});
