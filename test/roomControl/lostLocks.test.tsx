import { screen } from '@testing-library/react-native';

import { launchInRoom, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import {
  choosePreset,
  createLab,
  getAlert,
  getCommandBodies,
  getLockedIds,
  launchInLab,
  POLL_INTERVAL_MS,
  rebootComputer,
} from '../helpers/roomControl';
import { setAppState } from '../helpers/system';
import { advanceTime } from '../helpers/time';

async function rebootOutOfAttention() {
  const { server } = await launchInRoom();
  await choosePreset('Attention');
  await advanceTime(2 * POLL_INTERVAL_MS);
  server.clearRequests();
  rebootComputer(server, 'PC 02');
  await advanceTime(POLL_INTERVAL_MS);
  return { server };
}

test('a computer that restarts out of a lock is flagged', async () => {
  await rebootOutOfAttention();

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Not logged in, Lock missing');
  expect(getAlert('Lock missing on 1 computer')).toHaveTextContent(/PC 02/);
});

test('a lost lock is never restored automatically', async () => {
  const { server } = await rebootOutOfAttention();

  await advanceTime(6 * POLL_INTERVAL_MS);

  expect(getCommandBodies(server)).toEqual([]);
});

test('one tap restores the lost locks on that computer, whatever is selected', async () => {
  const { server } = await rebootOutOfAttention();
  await selectTiles('PC 03');

  await pressButton('Lock again');

  expect(getCommandBodies(server)).toEqual([
    { lock: 'screen', enabled: true, computerIds: ['PC 02'] },
    { lock: 'input', enabled: true, computerIds: ['PC 02'] },
  ]);
  expect(screen.getByRole('alert')).toHaveTextContent('Locked again1 computer');
});

test('dismissing the warning removes the flag permanently', async () => {
  await rebootOutOfAttention();

  await pressButton('Dismiss');
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Not logged in');
});

test('releasing the locks removes the flag', async () => {
  await rebootOutOfAttention();

  await choosePreset('Release all');

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Not logged in');
});

test('the flag persists when the room is reopened', async () => {
  await rebootOutOfAttention();

  await pressButton('Back');
  await pressButton(ROOM_NAME);

  expect(getTile('PC 02')).toHaveTextContent(/Lock missing/);
});

test('the flag has expired on the next day', async () => {
  await rebootOutOfAttention();
  await setAppState('background');
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);

  await setAppState('active');

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Not logged in');
});

test('a computer that starts late is flagged', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': { online: false } }) });
  await pressToggle('USB');

  server.updateComputer(ROOM_ID, 'PC 02', { online: true });
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveTextContent(/Lock missing/);
});

test('a lock that another client releases is flagged and stays released', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Internet');

  server.setLock(ROOM_ID, ['PC 02'], 'internet', false);
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveTextContent(/Lock missing/);
  expect(getLockedIds(server, 'internet')).toEqual(['PC 01', 'PC 03']);
});

test('a locked computer that is off is not flagged', async () => {
  const { server } = await launchInRoom();
  await pressToggle('Screen');

  server.updateComputer(ROOM_ID, 'PC 02', { online: false });
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Off');
});

test('a lock that this phone did not set is not flagged', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': { locks: { usb: 'on' } } }) });

  rebootComputer(server, 'PC 02');
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, Not logged in');
});
