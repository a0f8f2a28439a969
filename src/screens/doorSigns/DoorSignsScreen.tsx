import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { createDoorSign } from '@/domain/doorSign';
import { useConnection, useConnectionRooms, useIsOnline } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';

import { DoorSignsExport } from './DoorSignsExport';

/** Uses the list that the room picker has loaded, so it needs no network. */
export function DoorSignsScreen({ route }: ScreenProps<'DoorSigns'>): ReactElement | null {
  const { connectionId } = route.params;
  const { t } = useTranslation();
  const connection = useConnection(connectionId);
  const { list, error } = useConnectionRooms(connectionId);
  const isOnline = useIsOnline();
  const signs = useMemo(
    () =>
      (connection && list?.rooms.flatMap((room) => createDoorSign(connection, room) ?? [])) ?? [],
    [connection, list],
  );

  if (!connection || !list) return null;
  const emptyTextKey = list.rooms.length === 0 ? 'rooms.empty' : 'roomCode.idTooLong';
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('doorSigns.title')} subtitle={connection.label} />
      {signs.length > 0 ? (
        <DoorSignsExport
          title={`${t('doorSigns.title')} ${connection.label}`}
          signs={signs}
          omittedCount={list.rooms.length - signs.length}
          staleSince={isOnline && error === null ? null : list.fetchedAt}
        />
      ) : (
        <MessageView
          icon="door-closed"
          title={t(`${emptyTextKey}.title`)}
          message={t(`${emptyTextKey}.message`)}
        />
      )}
    </Screen>
  );
}
