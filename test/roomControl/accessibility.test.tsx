import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { launchInRoom, PUPIL_IDS } from '../helpers/environment';
import { getTile, getToggle, pressToggle, selectTiles, setOnline } from '../helpers/interactions';
import {
  createLab,
  createLabWith,
  getAlert,
  getLockedIds,
  launchInLab,
  POLL_INTERVAL_MS,
  rebootComputer,
  runAccessibilityAction,
} from '../helpers/roomControl';
import { setDeviceLanguages } from '../helpers/system';
import { advanceTime } from '../helpers/time';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const announce = AccessibilityInfo.announceForAccessibility;

beforeEach(() => jest.clearAllMocks());

test.each([
  { label: 'Allow internet', lockedIds: [] },
  { label: 'Block internet', lockedIds: PUPIL_IDS },
])('a mixed toggle offers the screen reader action "$label"', async ({ label, lockedIds }) => {
  const { server } = await launchInLab({
    room: createLab({ 'PC 01': { locks: { internet: 'on' } } }),
  });

  await runAccessibilityAction(getToggle('Internet'), label);

  expect(getLockedIds(server, 'internet')).toEqual(lockedIds);
});

test('a tile offers its details as a screen reader action', async () => {
  await launchInRoom();

  await runAccessibilityAction(getTile('PC 01'), 'Show details');

  expect(screen.getByRole('heading', { name: 'PC 01' })).toBeOnTheScreen();
});

test('a success is announced once and has the success haptic', async () => {
  await launchInRoom();

  await pressToggle('Internet');
  await advanceTime(POLL_INTERVAL_MS);

  expect(announce.mock.calls).toEqual([
    ['Block internet. Waiting for confirmation…'],
    ['Internet blocked. 3 computers'],
  ]);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a failure is announced and has the error haptic', async () => {
  await launchInLab({ faults: { failingComputerIds: ['PC 02'] } });

  await pressToggle('Internet');

  expect(announce).toHaveBeenLastCalledWith('Block internet: 2 of 3 done. No response: PC 02');
  expect(Haptics.notificationAsync.mock.calls).toEqual([['error']]);
});

test('a lock that has reached no computer has no success haptic', async () => {
  await launchInLab({ room: createLabWith({ name: 'PC 01', online: false }) });

  await pressToggle('Screen');

  expect(getAlert('Lock screens')).toHaveTextContent(/0 of 1 done · 1 is off and not locked/);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test('selecting a tile has the selection haptic', async () => {
  await launchInRoom();

  await selectTiles('PC 01');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('a lost lock is announced', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Screen');
  await advanceTime(2 * POLL_INTERVAL_MS);

  rebootComputer(server, 'PC 02');
  await advanceTime(POLL_INTERVAL_MS);

  expect(announce).toHaveBeenLastCalledWith('Lock missing on 1 computer. PC 02');
});

test('losing the network is announced', async () => {
  const { device } = await launchInRoom();

  await setOnline(device, false);

  expect(announce).toHaveBeenLastCalledWith('No network');
});

test('labels and announcements are translated', async () => {
  await launchInRoom();
  await setDeviceLanguages('de-DE');

  await pressToggle('Drucken');

  expect(getToggle('Drucken')).toHaveAccessibleName('Drucken, Gesperrt');
  expect(announce).toHaveBeenLastCalledWith('Drucken gesperrt. 3 Computer');
});
