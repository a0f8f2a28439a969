import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, getToggle, pressButton, setOnline } from '../helpers/interactions';
import {
  choosePowerAction,
  createLab,
  createLabWith,
  getAlert,
  getCommandBodies,
  getTileLabels,
  launchInLab,
  POLL_INTERVAL_MS,
  queryButton,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const INVALID_RESPONSE_FAULTS = ['htmlError', 'malformedBody', 'redirect', 'serverError'];

test('the header and the summary describe the room', async () => {
  await launchInLab({
    room: createLab({ 'PC 01': { online: false }, 'PC 02': { loggedInUser: null } }),
  });

  expect(screen.getByRole('heading', { name: ROOM_NAME })).toBeOnTheScreen();
  expect(screen.getByText('School')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 on')).toBeOnTheScreen();
  expect(screen.getByText('2 logged in')).toBeOnTheScreen();
});

test('the actions are disabled until the computers have loaded', async () => {
  await launchInLab({ faults: { hang: true } });

  expect(getToggle('Internet')).toBeDisabled();
  expect(queryButton('Power')).toBeDisabled();
});

test('an empty room says so and offers no commands', async () => {
  await launchInLab({ room: createLabWith() });

  expect(screen.getByText('No computers in this room')).toBeOnTheScreen();
  expect(screen.queryAllByRole('switch')).toEqual([]);
});

test('a room that is removed from the server shows "Room not found"', async () => {
  const { server } = await launchInRoom();

  server.removeRoom(ROOM_ID);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Room not found')).toBeOnTheScreen();
  expect(queryButton('Choose another room')).toBeOnTheScreen();
  expect(screen.queryAllByRole('switch')).toEqual([]);
});

test.each(INVALID_RESPONSE_FAULTS)('a first poll with %s is not an empty room', async (fault) => {
  await launchInLab({ faults: { [fault]: true } });

  expect(screen.getByText('Unexpected answer from the server')).toBeOnTheScreen();
  expect(screen.queryByText('No computers in this room')).toBeNull();
});

test('Retry after a failed first poll loads the room', async () => {
  const { server } = await launchInLab({ faults: { htmlError: true } });
  server.resetFaults();

  await pressButton('Retry');

  expect(getTileLabels()).toHaveLength(4);
});

test.each(INVALID_RESPONSE_FAULTS)(
  'a poll with %s keeps the tiles and shows their age',
  async (fault) => {
    const { server } = await launchInLab({
      room: createLab({ 'PC 01': { locks: { usb: 'on' } } }),
    });

    server.setFaults({ [fault]: true });
    await advanceTime(POLL_INTERVAL_MS);

    expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01, USB blocked');
    expect(getAlert('Unexpected answer from the server')).toHaveTextContent(/Last updated .*10:00/);
  },
);

test('Retry after a failed poll refreshes the tiles and removes the message', async () => {
  const { server } = await launchInRoom();
  server.setFaults({ htmlError: true });
  await advanceTime(POLL_INTERVAL_MS);
  server.resetFaults();
  server.setLock(ROOM_ID, PUPIL_IDS, 'usb', true);

  await pressButton('Retry');

  expect(getToggle('USB')).toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('offline', () => {
  test('the tiles stay and every action is disabled', async () => {
    const { device } = await launchInRoom();

    await setOnline(device, false);

    expect(getAlert('No network')).toHaveTextContent(/Last updated/);
    expect(getTileLabels()).toHaveLength(4);
    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(7);
    expect(queryButton('Power')).toBeDisabled();
  });

  test('no poll is sent', async () => {
    const { server, device } = await launchInRoom();

    await setOnline(device, false);
    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(server.requests).toEqual([]);
  });

  test('a confirmed power action is not queued', async () => {
    const { server, device } = await launchInRoom();
    await choosePowerAction('Shut down');
    await setOnline(device, false);

    await pressButton('Shut down');
    await setOnline(device, true);

    expect(getCommandBodies(server)).toEqual([]);
    expect(getAlert('Nothing was sent')).toBeOnTheScreen();
  });

  test('the room refreshes as soon as the network returns', async () => {
    const { server, device } = await launchInRoom();
    await setOnline(device, false);
    server.setLock(ROOM_ID, PUPIL_IDS, 'usb', true);

    await setOnline(device, true);

    expect(getToggle('USB')).toBeChecked();
    expect(getToggle('USB')).toBeEnabled();
  });
});
