import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { launchInRoom, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, pressButton, selectTiles } from '../helpers/interactions';
import {
  choosePowerAction,
  getCommandBodies,
  POLL_INTERVAL_MS,
  queryButton,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

/** Android delivers Back to an open modal, and otherwise to the BackHandler listeners. */
async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

test('the Back button in the header leaves the room despite a selection', async () => {
  await launchInRoom();
  await selectTiles('PC 01');

  await pressButton('Back');

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

if (Platform.OS === 'android') {
  describe('the hardware Back button', () => {
    test('first closes a sheet', async () => {
      await launchInRoom();
      await selectTiles('PC 01');
      await pressButton('Presets');

      await pressHardwareBack();

      expect(queryButton('Exam')).toBeNull();
      expect(getTile('PC 01')).toBeChecked();
    });

    test('cancels a confirmation', async () => {
      const { server } = await launchInRoom();
      await choosePowerAction('Shut down');

      await pressHardwareBack();

      expect(screen.queryByText('Shut down 3 computers?')).toBeNull();
      expect(getCommandBodies(server)).toEqual([]);
    });

    test('then clears the selection', async () => {
      await launchInRoom();
      await selectTiles('PC 01');

      await pressHardwareBack();

      expect(getTile('PC 01')).not.toBeChecked();
    });

    test('then leaves the room', async () => {
      await launchInRoom();
      await selectTiles('PC 01');
      await pressHardwareBack();

      await pressHardwareBack();

      expect(screen.queryAllByRole('checkbox')).toEqual([]);
      expect(screen.getAllByRole('button', { name: ROOM_NAME })).not.toEqual([]);
    });

    test('leaves a room that is not found, despite a selection', async () => {
      const { server } = await launchInRoom();
      await selectTiles('PC 01');
      server.removeRoom(ROOM_ID);
      await advanceTime(POLL_INTERVAL_MS);

      await pressHardwareBack();

      expect(screen.queryByText('Room not found')).toBeNull();
    });

    test('keeps the selection when it closes a screen above the room', async () => {
      await launchInRoom();
      await selectTiles('PC 01');
      await pressButton('More options');
      await pressButton('Activity');

      await pressHardwareBack();

      expect(getTile('PC 01')).toBeChecked();
    });
  });
}
