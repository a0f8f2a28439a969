import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import type { LockKind } from '@/domain/computer';
import type { Room } from '@/domain/room';

import { useRoomControl, useRoomState } from '../roomContext';
import { ComputerDetails } from './ComputerDetails';
import { EndLesson } from './EndLesson';
import { LockMenu } from './LockMenu';
import { PowerConfirmation } from './PowerConfirmation';
import { PowerMenu } from './PowerMenu';
import { PresetMenu } from './PresetMenu';
import { RoomMenu } from './RoomMenu';

export type RoomSheet =
  | { type: 'menu' | 'power' | 'presets' | 'endLesson' }
  | { type: 'lock'; lock: LockKind }
  | { type: 'details'; computerId: string };

interface RoomSheetsProps {
  connectionId: string;
  room: Room;
  sheet: RoomSheet | null;
  onChange(sheet: RoomSheet | null): void;
}

/** The screen's one bottom sheet. A pending confirmation covers any other content. */
export function RoomSheets({
  connectionId,
  room,
  sheet,
  onChange,
}: RoomSheetsProps): ReactElement | null {
  const control = useRoomControl();
  const confirmation = useRoomState((state) => state.confirmation);
  const closeSheet = (): void => onChange(null);

  function renderContent(openSheet: RoomSheet): ReactElement {
    switch (openSheet.type) {
      case 'menu':
        return <RoomMenu connectionId={connectionId} room={room} onChangeSheet={onChange} />;
      case 'power':
        return <PowerMenu onClose={closeSheet} />;
      case 'presets':
        return <PresetMenu onClose={closeSheet} />;
      case 'endLesson':
        return <EndLesson onClose={closeSheet} />;
      case 'lock':
        return <LockMenu lock={openSheet.lock} onClose={closeSheet} />;
      case 'details':
        return <ComputerDetails computerId={openSheet.computerId} onClose={closeSheet} />;
    }
  }

  if (confirmation) {
    return (
      <BottomSheet onDismiss={control.cancelConfirmation}>
        <PowerConfirmation roomName={room.name} commands={confirmation.commands} />
      </BottomSheet>
    );
  }
  return sheet && <BottomSheet onDismiss={closeSheet}>{renderContent(sheet)}</BottomSheet>;
}
