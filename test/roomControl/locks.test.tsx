import { screen } from '@testing-library/react-native';

import { launchInRoom, launchInRoomPicker, PUPIL_IDS, ROOM_NAME } from '../helpers/environment';
import {
  getTile,
  getToggle,
  pressButton,
  pressElement,
  pressToggle,
} from '../helpers/interactions';
import {
  createLab,
  createLabWith,
  getAlert,
  getCommandBodies,
  getLockedIds,
  launchInLab,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const TOGGLES = [
  { name: 'Internet', lock: 'internet', on: 'Blocked', off: 'Allowed', tile: 'Internet blocked' },
  { name: 'Web filter', lock: 'webFilter', on: 'Active', off: 'Off', tile: 'Web filter active' },
  { name: 'Intranet', lock: 'intranet', on: 'Blocked', off: 'Allowed', tile: 'Intranet blocked' },
  { name: 'Printing', lock: 'printer', on: 'Blocked', off: 'Allowed', tile: 'Printing blocked' },
  { name: 'Screen', lock: 'screen', on: 'Locked', off: 'Allowed', tile: 'Screen locked' },
  { name: 'Input', lock: 'input', on: 'Locked', off: 'Allowed', tile: 'Input locked' },
  { name: 'USB', lock: 'usb', on: 'Blocked', off: 'Allowed', tile: 'USB blocked' },
];
const BLOCKED = { locks: { internet: 'on' } };
const UNKNOWN = { locks: { internet: 'unknown' } };

test.each(TOGGLES)('a tap on $name locks the pupil computers', async ({ name, lock, on, tile }) => {
  const { server } = await launchInRoom();

  await pressToggle(name);

  expect(getCommandBodies(server)).toEqual([{ lock, enabled: true, computerIds: PUPIL_IDS }]);
  expect(getToggle(name)).toHaveAccessibleName(`${name}, ${on}`);
  expect(getToggle(name)).toBeChecked();
  expect(getTile('PC 01')).toHaveAccessibleName(`PC 01, pupil.01, ${tile}`);
});

test.each(TOGGLES)('a second tap on $name releases them', async ({ name, lock, off }) => {
  const { server } = await launchInRoom();
  await pressToggle(name);

  await pressToggle(name);

  expect(getCommandBodies(server).at(-1)).toEqual({ lock, enabled: false, computerIds: PUPIL_IDS });
  expect(getToggle(name)).toHaveAccessibleName(`${name}, ${off}`);
  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01');
});

test('the notice names a confirmed lock and its computer count', async () => {
  await launchInRoom();

  await pressToggle('Internet');

  expect(screen.getByRole('alert')).toHaveTextContent('Internet blocked3 computers');
});

test('blocking the internet takes two taps from launch', async () => {
  const { server } = await launchInRoomPicker();

  await pressButton(ROOM_NAME);
  await pressToggle('Internet');

  expect(getLockedIds(server, 'internet')).toEqual(PUPIL_IDS);
});

test('a lock is one request in a room of 1,000 computers', async () => {
  const { server } = await launchInLab({ room: createLab({}, 999) });

  await pressToggle('Internet');

  expect(getCommandBodies(server)).toHaveLength(1);
  expect(getAlert('Internet blocked')).toHaveTextContent(/999 computers/);
});

test('a mixed toggle counts the locked computers', async () => {
  await launchInLab({ room: createLab({ 'PC 01': BLOCKED, 'PC 02': BLOCKED }) });

  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Mixed · 2');
});

test('a tap on a mixed toggle locks', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 01': BLOCKED }) });

  await pressToggle('Internet');

  expect(getLockedIds(server, 'internet')).toEqual(PUPIL_IDS);
});

test.each([
  { choice: 'Allow internet', lockedIds: [] },
  { choice: 'Block internet', lockedIds: PUPIL_IDS },
])('a long press on a mixed toggle offers "$choice"', async ({ choice, lockedIds }) => {
  const { server } = await launchInLab({ room: createLab({ 'PC 01': BLOCKED }) });

  await pressElement(getToggle('Internet'), 'longPress');
  await pressButton(choice);

  expect(getLockedIds(server, 'internet')).toEqual(lockedIds);
});

test('a toggle ignores unknown values', async () => {
  await launchInLab({ room: createLab({ 'PC 01': BLOCKED, 'PC 02': BLOCKED, 'PC 03': UNKNOWN }) });

  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Blocked');
});

test('an unknown lock is displayed as unknown on the toggle and the tile', async () => {
  await launchInLab({ room: createLabWith({ name: 'PC 01', ...UNKNOWN }) });

  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Unknown');
  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, Not logged in, Some locks unknown');
});

test('a tap on an unknown toggle locks', async () => {
  const { server } = await launchInLab({ room: createLabWith({ name: 'PC 01', ...UNKNOWN }) });

  await pressToggle('Internet');

  expect(getLockedIds(server, 'internet')).toEqual(['PC 01']);
});

test('a tap shows a pending state before the server responds', async () => {
  await launchInLab({ faults: { latencyMs: 500, onlyCalls: ['locks'] } });

  await pressToggle('Internet');

  expect(getToggle('Internet')).toBeBusy();
  expect(getTile('PC 01')).toBeBusy();
  expect(getAlert('Block internet')).toHaveTextContent(/Waiting for confirmation/);
});

test('an accepted lock is not displayed as on before the server reports it', async () => {
  await launchInLab({ lockDelayMs: 2000 });

  await pressToggle('Internet');

  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Allowed');
  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01');
});

test('a toggle ignores taps while its request is in flight', async () => {
  const { server } = await launchInLab({ faults: { latencyMs: 500, onlyCalls: ['locks'] } });
  await pressToggle('Internet');

  await pressToggle('Internet');
  await advanceTime(500);

  expect(getCommandBodies(server)).toHaveLength(1);
  expect(getToggle('Internet')).toBeChecked();
});

test('the other toggles stay usable while a request is in flight', async () => {
  const { server } = await launchInLab({ faults: { hang: true, onlyLocks: ['internet'] } });
  await pressToggle('Internet');

  await pressToggle('USB');

  expect(getLockedIds(server, 'usb')).toEqual(PUPIL_IDS);
  expect(getToggle('USB')).toBeChecked();
});

test('the notice does not count a computer that is off as locked', async () => {
  await launchInLab({ room: createLab({ 'PC 03': { online: false } }) });

  await pressToggle('Screen');

  expect(getAlert('Screen locked')).toHaveTextContent(/2 computers · 1 is off and not locked/);
});
