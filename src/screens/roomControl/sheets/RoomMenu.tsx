import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import type { Room } from '@/domain/room';
import { useIsOnline } from '@/hooks/useAppContext';
import { useRootNavigation } from '@/navigation/routes';

import { useRoomControl, useRoomState } from '../roomContext';
import type { RoomSheet } from './RoomSheets';

interface RoomMenuProps {
  connectionId: string;
  room: Room;
  onChangeSheet(sheet: RoomSheet | null): void;
}

export function RoomMenu({ connectionId, room, onChangeSheet }: RoomMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const control = useRoomControl();
  const isOnline = useIsOnline();
  const hasComputers = useRoomState(({ tiles }) => tiles.length > 0);

  return (
    <>
      <SheetHeader title={room.name} subtitle={room.building ?? undefined} />
      <ListCard
        surface="sheet"
        icon="flag-checkered"
        title={t('batches.endLesson.command')}
        subtitle={t('room.endLesson.hint')}
        disabled={!isOnline || !hasComputers}
        onPress={() => {
          control.dismissNotice();
          onChangeSheet({ type: 'endLesson' });
        }}
      />
      <ListCard
        surface="sheet"
        icon="qrcode"
        title={t('room.roomCode')}
        subtitle={t('room.roomCodeHint')}
        onPress={() => {
          onChangeSheet(null);
          navigation.navigate('RoomCode', { connectionId, room });
        }}
      />
      <ListCard
        surface="sheet"
        icon="history"
        title={t('log.title')}
        onPress={() => {
          onChangeSheet(null);
          navigation.navigate('ActivityLog');
        }}
      />
    </>
  );
}
