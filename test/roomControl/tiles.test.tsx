import { screen, within } from '@testing-library/react-native';

import * as tileDescription from '@/screens/roomControl/describeTile';

import { launchInRoom, ROOM_ID } from '../helpers/environment';
import { getTile, pressElement, pressToggle, selectTiles } from '../helpers/interactions';
import {
  createLabWith,
  getAlert,
  getLockedIds,
  getPollCount,
  getTileLabels,
  launchInLab,
  POLL_INTERVAL_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const EQUAL_NAMES_ROOM = createLabWith({ id: 'a', name: 'PC' }, { id: 'b', name: 'PC' });

/** Each render of a tile describes its computer once. */
function recordTileRenders() {
  const spy = jest.spyOn(tileDescription, 'describeTile').mockClear();
  return () => spy.mock.calls.map(([, computer]) => computer.name);
}

test('tiles are in natural order, teacher computers first', async () => {
  await launchInLab({
    room: createLabWith(
      { name: 'PC2' },
      { name: 'Whiteboard', isTeacher: true },
      { name: 'PC10' },
      { name: 'PC1' },
    ),
  });

  expect(getTileLabels()).toEqual([
    'Whiteboard, Teacher computer, Not logged in',
    'PC1, Not logged in',
    'PC2, Not logged in',
    'PC10, Not logged in',
  ]);
});

test('equal names are distinct on the tiles and for screen readers', async () => {
  await launchInLab({ room: EQUAL_NAMES_ROOM });

  expect(getTileLabels()).toEqual(['PC, Not logged in', 'PC (2), Not logged in']);
  expect(screen.getByText('PC (2)')).toBeOnTheScreen();
});

test('a command reaches only the selected one of two equal names', async () => {
  const { server } = await launchInLab({ room: EQUAL_NAMES_ROOM });
  await pressElement(screen.getByText('PC (2)'));

  await pressToggle('USB');

  expect(getLockedIds(server, 'usb')).toEqual(['b']);
});

test('a failure notice tells equal names apart', async () => {
  await launchInLab({ room: EQUAL_NAMES_ROOM, faults: { failingComputerIds: ['b'] } });

  await pressToggle('USB');

  expect(getAlert('No response: PC (2)')).toBeOnTheScreen();
});

test('long names with a common prefix show their distinguishing end', async () => {
  await launchInLab({
    room: createLabWith(
      { name: 'learning-centre-floor2-07' },
      { name: 'learning-centre-floor2-08' },
    ),
  });

  expect(within(getTile('learning-centre-floor2-08')).getByText('08')).toBeOnTheScreen();
});

test('selecting a computer renders one tile', async () => {
  await launchInRoom();
  const getRenderedNames = recordTileRenders();

  await selectTiles('PC 02');

  expect(getRenderedNames()).toEqual(['PC 02']);
});

test('an unchanged poll renders no tile', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');
  const getRenderedNames = recordTileRenders();

  await advanceTime(POLL_INTERVAL_MS);

  expect(getPollCount(server)).toBe(2);
  expect(getRenderedNames()).toEqual([]);
});

test('a poll with one changed computer renders one tile', async () => {
  const { server } = await launchInRoom();
  const getRenderedNames = recordTileRenders();
  server.updateComputer(ROOM_ID, 'PC 03', { loggedInUser: null });

  await advanceTime(POLL_INTERVAL_MS);

  expect(getRenderedNames()).toEqual(['PC 03']);
});
