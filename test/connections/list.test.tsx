import { screen } from '@testing-library/react-native';

import { seedLogEntries } from '../helpers/activityLog';
import {
  addSecondServer,
  chooseConnectionOption,
  deleteConnection,
  getConnectionCard,
  launchInEditor,
  launchWithTwoConnections,
  openConnectionsList,
  readTable,
  relaunchApp,
  SECOND_HOST,
  SECOND_LABEL,
  SECOND_ROOM_NAME,
  submitConnectionForm,
  switchConnection,
} from '../helpers/connections';
import { launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

describe('list', () => {
  test('a card shows the account, the last use and the default marker', async () => {
    await launchWithTwoConnections();

    await openConnectionsList();

    expect(getConnectionCard('School')).toHaveTextContent(
      /teacher · server\.school\.example.*Last used 10:00.*Default/,
    );
    expect(getConnectionCard(SECOND_LABEL)).toHaveTextContent(/Not used yet$/);
  });

  test('a tap opens the connection’s rooms', async () => {
    await launchWithTwoConnections();
    await openConnectionsList();

    await pressButton(SECOND_LABEL);

    expect(screen.getByRole('button', { name: SECOND_ROOM_NAME })).toBeOnTheScreen();
  });

  test('the time of the last use outlasts a relaunch', async () => {
    const { device } = await launchWithTwoConnections();
    await advanceTime(5 * 60_000);
    await switchConnection(SECOND_LABEL);

    await relaunchApp(device);
    await openConnectionsList();

    expect(getConnectionCard(SECOND_LABEL)).toHaveTextContent(/Last used 10:05/);
  });

  test('a label with SQL, markup and placeholder syntax stays text', async () => {
    const label = `'); DROP TABLE rooms;<b>{{x}}$t(a)$&`;
    const { device } = await launchInEditor();
    await submitConnectionForm({ label });

    await relaunchApp(device);
    await openConnectionsList();
    await chooseConnectionOption(label, 'Delete connection');

    expect(screen.getByText(`Delete “${label}”?`)).toBeOnTheScreen();
  });
});

describe('default', () => {
  test('the first connection becomes the default', async () => {
    const { device } = await launchInEditor();
    await submitConnectionForm();

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  });

  test('a second connection does not become the default', async () => {
    const { device } = await launchInRoomPicker();
    addSecondServer(device);
    await openConnectionsList();
    await pressButton('Add connection');
    await submitConnectionForm({ label: SECOND_LABEL, address: SECOND_HOST });

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: 'Switch connection: School' })).toBeOnTheScreen();
  });

  test('Make default moves the marker', async () => {
    await launchWithTwoConnections();
    await openConnectionsList();

    await chooseConnectionOption(SECOND_LABEL, 'Make default');

    expect(getConnectionCard(SECOND_LABEL)).toHaveTextContent(/Default/);
    expect(getConnectionCard('School')).not.toHaveTextContent(/Default/);
  });
});

describe('switching', () => {
  test('the room picker shows the chosen connection’s rooms only', async () => {
    await launchWithTwoConnections();

    await switchConnection(SECOND_LABEL);

    expect(screen.getByRole('button', { name: SECOND_ROOM_NAME })).toBeOnTheScreen();
    expect(screen.queryByText(ROOM_NAME)).not.toBeOnTheScreen();
  });

  test('a late response of the previous connection is not shown', async () => {
    const { server, device } = await launchWithTwoConnections();
    server.setFaults({ latencyMs: 1000 });
    await relaunchApp(device);

    await switchConnection(SECOND_LABEL);
    await advanceTime(2000);

    expect(screen.queryByText(ROOM_NAME)).not.toBeOnTheScreen();
  });

  test('switching leaves the default unchanged', async () => {
    const { device } = await launchWithTwoConnections();
    await switchConnection(SECOND_LABEL);

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: 'Switch connection: School' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('cancelling the confirmation keeps the connection', async () => {
    await launchInRoomPicker();
    await openConnectionsList();
    await chooseConnectionOption('School', 'Delete connection');

    await pressButton('Cancel');

    expect(getConnectionCard('School')).toBeOnTheScreen();
  });

  test('deleting the only connection shows the empty state', async () => {
    await launchInRoomPicker();

    await deleteConnection();

    expect(screen.getByText('No server connection yet')).toBeOnTheScreen();
  });

  test('only the deleted connection’s rooms, log entries and secret are removed', async () => {
    const { device, connection, secondConnection } = await launchWithTwoConnections();
    await seedLogEntries(device, connection.id, [{}]);
    await seedLogEntries(device, secondConnection.id, [{}]);
    await switchConnection(SECOND_LABEL);

    await deleteConnection('School');

    const remainingRows = [{ connectionId: secondConnection.id }];
    expect(await readTable(device, 'rooms')).toMatchObject(remainingRows);
    expect(await readTable(device, 'actionLog')).toMatchObject(remainingRows);
    expect([...device.secretStore.secrets.keys()]).toEqual([secondConnection.secretKey]);
  });

  test('the deleted connection’s entries leave the activity log at once', async () => {
    const { device, connection } = await launchWithTwoConnections();
    await seedLogEntries(device, connection.id, [{}]);
    await relaunchApp(device);

    await deleteConnection('School');
    await pressButton('Activity');

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });

  test('deleting the default makes the remaining connection the default', async () => {
    const { device } = await launchWithTwoConnections();
    await deleteConnection('School');

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: SECOND_ROOM_NAME })).toBeOnTheScreen();
  });
});
