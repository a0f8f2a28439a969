import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS, ROOM_ID } from '../helpers/environment';
import { getTile, pressButton, pressElement, pressToggle } from '../helpers/interactions';
import {
  createLab,
  createLabWith,
  getLockedIds,
  launchInLab,
  POLL_INTERVAL_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

function openDetails(computerName: string) {
  return pressElement(getTile(computerName), 'longPress');
}

test('the details show the full name, the user and the MAC address', async () => {
  const name = 'learning-centre-floor2-07';
  await launchInLab({
    room: createLabWith(
      { name, loggedInUser: 'pupil.07', mac: '02:00:00:00:00:07' },
      { name: 'learning-centre-floor2-08' },
    ),
  });

  await openDetails(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByLabelText('User: pupil.07')).toBeOnTheScreen();
  expect(screen.getByLabelText('MAC address: 02:00:00:00:00:07')).toBeOnTheScreen();
});

test('the details show each lock in words', async () => {
  await launchInLab({
    room: createLab({ 'PC 01': { locks: { internet: 'on', input: 'on', usb: 'unknown' } } }),
  });

  await openDetails('PC 01');

  expect(screen.getByLabelText('Internet: Blocked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Web filter: Off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Intranet: Allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Printing: Allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Screen: Allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Input: Locked')).toBeOnTheScreen();
  expect(screen.getByLabelText('USB: Unknown')).toBeOnTheScreen();
});

test('the details show the last failure', async () => {
  await launchInLab({ faults: { failingComputerIds: ['PC 01'] } });
  await pressToggle('Internet');
  await pressToggle('USB');

  await openDetails('PC 01');

  expect(screen.getByText(/10:00.*Block USB · Didn’t respond/)).toBeOnTheScreen();
});

test('opening the details does not select the computer', async () => {
  await launchInRoom();

  await openDetails('PC 01');
  await pressButton('Close');

  expect(getTile('PC 01')).not.toBeChecked();
});

test('the details restore a lost lock on that computer only', async () => {
  const { server } = await launchInRoom();
  await pressToggle('USB');
  server.setLock(ROOM_ID, PUPIL_IDS, 'usb', false);
  await advanceTime(POLL_INTERVAL_MS);
  await openDetails('PC 02');

  await pressButton('Lock again');

  expect(getLockedIds(server, 'usb')).toEqual(['PC 02']);
});

test('open details say when the computer has left the room', async () => {
  const { server } = await launchInRoom();
  await openDetails('PC 01');

  server.removeComputers(ROOM_ID, ['PC 01']);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('This computer is no longer in the room.')).toBeOnTheScreen();
});
