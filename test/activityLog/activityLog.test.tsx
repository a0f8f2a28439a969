import { screen } from '@testing-library/react-native';

import { seedLogEntries } from '../helpers/activityLog';
import { launchWithTwoConnections, readTable, relaunchApp } from '../helpers/connections';
import { launchApp, seedConnection } from '../helpers/device';
import {
  createEnvironment,
  launchInRoom,
  launchInRoomPicker,
  ROOM_NAME,
} from '../helpers/environment';
import { pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import { setDeviceLanguages } from '../helpers/system';

async function openLogFromRoom() {
  await pressButton('Back');
  await pressButton('Activity');
}

async function launchInLog(entries) {
  const { device } = await createEnvironment();
  const connection = await seedConnection(device);
  await seedLogEntries(device, connection.id, entries);
  await launchApp(device);
  await pressButton('Activity');
  return { device };
}

function getTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

describe('entries', () => {
  test('without any, there is an empty state and nothing to clear', async () => {
    await launchInRoomPicker();

    await pressButton('Activity');

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
  });

  test('a command shows its action, result, time, room and scope', async () => {
    await launchInRoom();
    await pressToggle('Internet');

    await openLogFromRoom();

    expect(screen.getByText('Internet blocked')).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
    expect(screen.getByText('10:00 · Lab · Room (3)')).toBeOnTheScreen();
  });

  test('a command for a selection shows the selection’s size', async () => {
    await launchInRoom();
    await selectTiles('PC 01', 'PC 02');
    await pressToggle('USB');

    await openLogFromRoom();

    expect(screen.getByText('10:00 · Lab · 2 selected')).toBeOnTheScreen();
  });

  test('a partial failure names the failed computers', async () => {
    const { server } = await launchInRoom();
    server.setFaults({ failingComputerIds: ['PC 01', 'PC 03'] });
    await pressToggle('Internet');

    await openLogFromRoom();

    expect(screen.getByText('Partial')).toBeOnTheScreen();
    expect(screen.getByText('Failed: PC 01, PC 03')).toBeOnTheScreen();
  });

  test('a failed request names its cause and does not read as done', async () => {
    const { server } = await launchInRoom();
    server.setFaults({ serverError: true, onlyCalls: ['locks'] });
    await pressToggle('Internet');

    await openLogFromRoom();

    expect(screen.getByText('Block internet')).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('Unexpected answer from the server')).toBeOnTheScreen();
  });

  test('Wake shows skipped and running computers separately', async () => {
    await launchInLog([
      { action: { type: 'power', power: 'wake' }, skippedCount: 1, alreadyOnCount: 2 },
    ]);

    expect(screen.getByText('1 skipped: no MAC address')).toBeOnTheScreen();
    expect(screen.getByText('2 already on')).toBeOnTheScreen();
  });

  test('are grouped by calendar day, newest first', async () => {
    const times = ['2027-01-08T09:00', '2027-01-10T23:59', '2027-01-11T00:01', '2027-01-11T08:00'];

    await launchInLog(times.map((time) => ({ at: new Date(time).getTime() })));

    expect(getTexts(/^(Today|Yesterday)$|2027|Lab ·/)).toEqual([
      'Today',
      expect.stringMatching(/^0?8:00 /),
      expect.stringMatching(/^0?0:01 /),
      'Yesterday',
      expect.stringMatching(/^23:59 /),
      expect.stringMatching(/^Friday,? 8 January 2027$/),
      expect.stringMatching(/^0?9:00 /),
    ]);
  });

  test('outlast a relaunch and show in the language of that time', async () => {
    const { device } = await launchInRoom();
    await pressToggle('Internet');

    await setDeviceLanguages('de-DE');
    await relaunchApp(device);
    await pressButton('Verlauf');

    expect(screen.getByText('Internet gesperrt')).toBeOnTheScreen();
    expect(screen.getByText('10:00 · Lab · Raum (3)')).toBeOnTheScreen();
  });

  test('the 201st displaces the oldest, whichever connection that belongs to', async () => {
    const { device, connection, secondConnection } = await launchWithTwoConnections();
    await seedLogEntries(device, secondConnection.id, Array(200).fill({}));
    const [, ...newerRows] = await readTable(device, 'actionLog');
    await pressButton(ROOM_NAME);

    await pressToggle('USB');

    expect(await readTable(device, 'actionLog')).toMatchObject([
      ...newerRows,
      { connectionId: connection.id },
    ]);
  });
});

describe('Clear', () => {
  test('keeps the entries when cancelled', async () => {
    await launchInLog([{}]);

    await pressButton('Clear');
    await pressButton('Cancel');

    expect(screen.getByText('Internet blocked')).toBeOnTheScreen();
  });

  test('removes the entries from the screen and the database', async () => {
    const { device } = await launchInLog([{}]);

    await pressButton('Clear');
    await pressButton('Clear log');

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
    expect(await readTable(device, 'actionLog')).toEqual([]);
  });

  test('shows a storage failure and keeps the entries', async () => {
    const { device } = await launchInLog([{}]);
    device.sql.failingStatements = /DELETE FROM actionLog/;

    await pressButton('Clear');
    await pressButton('Clear log');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save on this phone/);
    expect(screen.getByText('Internet blocked')).toBeOnTheScreen();
  });
});
