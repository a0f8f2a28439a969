import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS, ROOM_ID } from '../helpers/environment';
import { getTile, pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import {
  choosePreset,
  confirmPowerAction,
  createLab,
  getAlert,
  getCommandBodies,
  getLockedIds,
  launchInLab,
  POLL_INTERVAL_MS,
  queryButton,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const BLOCKED = { locks: { internet: 'on' } };

test('one tap undoes Exam', async () => {
  const { server } = await launchInRoom();
  const computersBefore = server.getComputers(ROOM_ID);
  await choosePreset('Exam');

  await pressButton('Undo');

  expect(server.getComputers(ROOM_ID)).toEqual(computersBefore);
  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
  expect(getAlert('Undone')).toBeOnTheScreen();
});

test('a pupil who was blocked before stays blocked', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': BLOCKED }) });
  await choosePreset('Exam');

  await pressButton('Undo');

  expect(getLockedIds(server, 'internet')).toEqual(['PC 02']);
  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, pupil.02, Internet blocked');
});

test('undoing Release all locks only what was locked', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': BLOCKED }) });
  await choosePreset('Release all');
  server.clearRequests();

  await pressButton('Undo');

  expect(getCommandBodies(server)).toEqual([
    { lock: 'internet', enabled: true, computerIds: ['PC 02'] },
  ]);
});

test('a lock whose previous state was unknown is left alone', async () => {
  const { server } = await launchInLab({
    room: createLab({ 'PC 02': { locks: { internet: 'unknown' } } }),
  });
  await pressToggle('Internet');

  await pressButton('Undo');

  expect(getLockedIds(server, 'internet')).toEqual(['PC 02']);
});

test('a lock that another client has changed since the last poll is left alone', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');
  server.setLock(ROOM_ID, ['PC 02'], 'internet', false);

  await pressButton('Undo');

  expect(getCommandBodies(server).at(-1).computerIds).toEqual(['PC 01', 'PC 03']);
});

test('a lock that another client has released and set again stays on', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');
  server.setLock(ROOM_ID, ['PC 02'], 'internet', false);
  await advanceTime(POLL_INTERVAL_MS);
  server.setLock(ROOM_ID, ['PC 02'], 'internet', true);

  await pressButton('Undo');

  expect(getLockedIds(server, 'internet')).toEqual(['PC 02']);
});

test('Undo sends nothing if another client has changed every lock', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');
  server.setLock(ROOM_ID, PUPIL_IDS, 'internet', false);

  await pressButton('Undo');

  expect(getCommandBodies(server)).toHaveLength(1);
  expect(screen.getByRole('alert')).toHaveTextContent(/changed again in the meantime/);
});

test('Undo applies to the targets of the command, whatever is selected', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');
  await selectTiles('PC 01');

  await pressButton('Undo');

  expect(getLockedIds(server, 'internet')).toEqual([]);
});

test('Undo after a partial failure reverses what succeeded', async () => {
  const { server } = await launchInLab({ faults: { failingComputerIds: ['PC 02'] } });
  await choosePreset('Attention');
  server.clearRequests();

  await pressButton('Undo');

  expect(getCommandBodies(server)).toEqual([
    { lock: 'screen', enabled: false, computerIds: ['PC 01', 'PC 03'] },
    { lock: 'input', enabled: false, computerIds: ['PC 01', 'PC 03'] },
  ]);
});

test('Undo sends nothing while the current state cannot be fetched', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');
  server.setFaults({ htmlError: true, onlyCalls: ['computers'] });

  await pressButton('Undo');

  expect(getCommandBodies(server)).toHaveLength(1);
  expect(getAlert(/“Undo” didn’t go through/)).toBeOnTheScreen();
});

test('a computer that starts after an undone lock is not flagged', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': { online: false } }) });
  await choosePreset('Attention');
  await pressButton('Undo');

  server.updateComputer(ROOM_ID, 'PC 02', { online: true });
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Not logged in');
});

test('a computer that starts without a lock from before the undone one is flagged', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': { online: false } }) });
  await pressToggle('Screen');
  await choosePreset('Attention');
  await pressButton('Undo');

  server.updateComputer(ROOM_ID, 'PC 02', { online: true });
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveTextContent(/Lock missing/);
});

test('a power action offers no Undo', async () => {
  await launchInRoom();

  await confirmPowerAction('Log off');

  expect(getAlert('Logged off')).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
});

test('a success notice closes by itself', async () => {
  await launchInRoom();
  await pressToggle('Internet');

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(screen.queryByRole('alert')).toBeNull();
});
