import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { ConnectionBlockView } from '@/components/ConnectionBlockView';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Connection } from '@/domain/connection';
import type { Room } from '@/domain/room';
import { useConnection, useConnectionBlock, useIsOnline, useStores } from '@/hooks/useAppContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/theme';

import { RoomContent } from './RoomContent';
import { RoomControlContext, useRoomControl } from './roomContext';
import { type RoomSheet, RoomSheets } from './sheets/RoomSheets';

export function RoomControlScreen({ route }: ScreenProps<'RoomControl'>): ReactElement | null {
  const { connectionId, room } = route.params;
  const { getRoomControl } = useStores();
  const connection = useConnection(connectionId);
  if (!connection) return null;
  return (
    <RoomControlContext value={getRoomControl(connection, room.serverRoomId)}>
      <OpenRoom connection={connection} room={room} />
    </RoomControlContext>
  );
}

function OpenRoom({ connection, room }: { connection: Connection; room: Room }): ReactElement {
  const { t } = useTranslation();
  const { connections } = useStores();
  const control = useRoomControl();
  const block = useConnectionBlock(connection.id);
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const [sheet, setSheet] = useState<RoomSheet | null>(null);
  const canPoll = isVisible && isOnline && block === null;

  useEffect(() => {
    control.openRoom(room.name);
    connections.getState().recordUsage(connection.id, room.serverRoomId);
    return control.closeRoom;
  }, [connection.id, connections, control, room]);

  useEffect(() => {
    if (!canPoll) return;
    control.startPolling();
    return control.stopPolling;
  }, [canPoll, control]);

  // Android's Back clears the selection before it leaves the screen.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isVisible || block) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { selectedIds, tiles, pollError } = control.store.getState();
      const hasGrid = tiles.length > 0 && pollError?.kind !== 'roomNotFound';
      control.clearSelection();
      return hasGrid && selectedIds.size > 0;
    });
    return () => subscription.remove();
  }, [block, control, isVisible]);

  return (
    <Screen maxWidth={layout.maxGridWidth}>
      <ScreenHeader title={room.name} subtitle={connection.label}>
        {!block && (
          <IconButton
            icon="dots-horizontal"
            label={t('room.menu')}
            onPress={() => setSheet({ type: 'menu' })}
          />
        )}
      </ScreenHeader>
      {block ? (
        <ConnectionBlockView connection={connection} error={block} />
      ) : (
        <>
          <RoomContent
            expectedComputerCount={room.computerCount}
            isResultHidden={sheet?.type === 'endLesson'}
            onOpenSheet={setSheet}
          />
          <RoomSheets connectionId={connection.id} room={room} sheet={sheet} onChange={setSheet} />
        </>
      )}
    </Screen>
  );
}
