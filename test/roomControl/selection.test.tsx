import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, getToggle, pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import {
  choosePowerAction,
  createLab,
  getAlert,
  getCommandBodies,
  getLockedIds,
  launchInLab,
  POLL_INTERVAL_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

test('a lock reaches the selected computers only', async () => {
  const { server } = await launchInRoom();
  await selectTiles('PC 03', 'PC 01');

  await pressToggle('Internet');

  expect(getLockedIds(server, 'internet')).toEqual(['PC 01', 'PC 03']);
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('a second tap deselects a tile, which returns the scope to the room', async () => {
  await launchInRoom();

  await selectTiles('PC 01', 'PC 01');

  expect(getTile('PC 01')).not.toBeChecked();
  expect(screen.getByText('Room')).toBeOnTheScreen();
});

test('the toggles show the state of the selection', async () => {
  await launchInLab({ room: createLab({ 'PC 02': { locks: { usb: 'on' } } }) });

  await selectTiles('PC 02');

  expect(getToggle('USB')).toHaveAccessibleName('USB, Blocked');
});

test('"Select all" leaves the teacher computer out', async () => {
  await launchInRoom();

  await pressButton('Select all');

  expect(getTile('Teacher')).not.toBeChecked();
  expect(screen.getByText('3 selected')).toBeOnTheScreen();
});

test('"Select all" includes the teacher computer while excludeTeacher is off', async () => {
  await launchInLab({ settings: { excludeTeacher: false } });

  await pressButton('Select all');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

test('"Select none" clears the selection', async () => {
  await launchInRoom();
  await selectTiles('PC 01', 'PC 02');

  await pressButton('Select none');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('a tapped teacher computer receives the command', async () => {
  const { server } = await launchInRoom();
  await selectTiles('Teacher');

  await pressToggle('USB');

  expect(getLockedIds(server, 'usb')).toEqual(['Teacher']);
});

test('a room command includes the teacher computer while excludeTeacher is off', async () => {
  const { server } = await launchInLab({ settings: { excludeTeacher: false } });

  await pressToggle('USB');

  expect(getLockedIds(server, 'usb')).toEqual(['Teacher', ...PUPIL_IDS]);
});

test('a room with only a teacher computer sends nothing and says why', async () => {
  const { server } = await launchInLab({ room: createLab({}, 0) });

  await pressToggle('USB');

  expect(getCommandBodies(server)).toEqual([]);
  expect(getAlert('Nothing was sent')).toHaveTextContent(/leave the teacher computer out/);
});

test('the selection persists across polls', async () => {
  const { server } = await launchInRoom();
  await selectTiles('PC 01');
  server.removeComputers(ROOM_ID, ['PC 02']);

  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 01')).toBeChecked();
});

test('a reopened room has no selection', async () => {
  await launchInRoom();
  await selectTiles('PC 01');

  await pressButton('Back');
  await pressButton(ROOM_NAME);

  expect(getTile('PC 01')).not.toBeChecked();
});

describe('when every selected computer is removed from the server', () => {
  async function removeSelectedComputer(server) {
    server.removeComputers(ROOM_ID, ['PC 01']);
    await advanceTime(POLL_INTERVAL_MS);
  }

  test('the screen says so', async () => {
    const { server } = await launchInRoom();
    await selectTiles('PC 01');

    await removeSelectedComputer(server);

    expect(getAlert(/no longer in this room/)).toBeOnTheScreen();
  });

  test('the message replaces the result of a command for them', async () => {
    const { server } = await launchInRoom();
    await selectTiles('PC 01');
    await pressToggle('Internet');

    await removeSelectedComputer(server);

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer in this room/);
  });

  test('a toggle does not widen to the room', async () => {
    const { server } = await launchInRoom();
    await selectTiles('PC 01');
    await removeSelectedComputer(server);

    await pressToggle('Internet');

    expect(getCommandBodies(server)).toEqual([]);
    expect(getAlert('Nothing was sent')).toHaveTextContent(/no longer in this room/);
  });

  test('an open confirmation does not widen to the room', async () => {
    const { server } = await launchInRoom();
    await selectTiles('PC 01');
    await choosePowerAction('Shut down');
    await removeSelectedComputer(server);

    await pressButton('Shut down');

    expect(getCommandBodies(server)).toEqual([]);
    expect(getAlert('Nothing was sent')).toHaveTextContent(/no longer in this room/);
  });
});
