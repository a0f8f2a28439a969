import { type ReactElement, useEffect, useState } from 'react';

import { AppShortcuts } from '@/components/AppShortcuts';
import { ConnectionBlockView } from '@/components/ConnectionBlockView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useConnection, useConnectionBlock, useIsOnline, useStores } from '@/hooks/useAppContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { ScreenProps } from '@/navigation/routes';

import { ConnectionPill } from './ConnectionPill';
import { ConnectionSwitchSheet } from './ConnectionSwitchSheet';
import { RoomBrowser } from './RoomBrowser';

export function RoomPickerScreen({
  navigation,
  route,
}: ScreenProps<'RoomPicker'>): ReactElement | null {
  const { connectionId, scanError } = route.params;
  const { rooms, connections } = useStores();
  const connection = useConnection(connectionId);
  const block = useConnectionBlock(connectionId);
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const [isSwitching, setIsSwitching] = useState(false);
  const canFetch = isVisible && isOnline && block === null;

  useEffect(() => {
    void rooms.getState().loadCachedRooms(connectionId);
    connections.getState().recordUsage(connectionId);
  }, [connectionId, connections, rooms]);

  useEffect(() => {
    if (canFetch) void rooms.getState().refreshRooms(connectionId);
  }, [canFetch, connectionId, rooms]);

  if (!connection) return null;
  return (
    <Screen hasGlow>
      <ScreenHeader
        leading={<ConnectionPill connection={connection} onPress={() => setIsSwitching(true)} />}
      >
        <AppShortcuts />
      </ScreenHeader>

      {block ? (
        <ConnectionBlockView connection={connection} error={block} />
      ) : (
        <RoomBrowser
          connection={connection}
          scanError={scanError}
          onDismissScanError={() => navigation.setParams({ scanError: undefined })}
        />
      )}

      {isSwitching && isVisible && (
        <ConnectionSwitchSheet activeId={connectionId} onClose={() => setIsSwitching(false)} />
      )}
    </Screen>
  );
}
