import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import {
  chooseConnectionOption,
  deleteConnection,
  editConnection,
  getConnectionCard,
  getStoredPasswords,
  launchInEditor,
  launchWithTwoConnections,
  openConnectionsList,
  readTable,
  relaunchApp,
  SECOND_LABEL,
  submitConnectionForm,
} from '../helpers/connections';
import { launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';

const STORAGE_FAILURE = /^Couldn’t save on this phone/;

function failSecretStore(device, methodName: 'writeSecret' | 'deleteSecret') {
  return jest.spyOn(device.secretStore, methodName).mockRejectedValue(new Error('Keystore error'));
}

describe('adding', () => {
  test('a secure storage failure is shown and saves no connection', async () => {
    const { device } = await launchInEditor();
    failSecretStore(device, 'writeSecret');

    await submitConnectionForm();

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FAILURE);
    expect(await readTable(device, 'connections')).toEqual([]);
  });

  test('a database failure is shown and leaves no password', async () => {
    const { device } = await launchInEditor();
    device.sql.failingStatements = /INSERT INTO connections/;

    await submitConnectionForm();

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FAILURE);
    expect(getStoredPasswords(device)).toEqual([]);
  });

  test('a save that is interrupted between the two stores leaves no password after a launch', async () => {
    const { device } = await launchInEditor();
    device.sql.failingStatements = /INSERT INTO connections/;
    const deleteSecret = failSecretStore(device, 'deleteSecret');
    await submitConnectionForm();
    deleteSecret.mockRestore();

    await relaunchApp(device);

    expect(getStoredPasswords(device)).toEqual([]);
  });

  test('saving again after a failure keeps the password across a launch', async () => {
    const { device } = await launchInEditor();
    device.sql.failingStatements = /COMMIT/;
    await submitConnectionForm();
    device.sql.failingStatements = null;

    await pressButton('Test and save');
    await relaunchApp(device);

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
    expect(getStoredPasswords(device)).toEqual([TEACHER_ACCOUNT.password]);
  });
});

describe('editing', () => {
  async function launchAndEditConnection() {
    const environment = await launchInRoomPicker();
    environment.server.setPassword('teacher', 'renewed');
    await editConnection();
    return environment;
  }

  test.each([/INSERT INTO obsoleteSecrets/, /INSERT INTO connections/, /COMMIT/])(
    'a failure of %s keeps the old connection and its password',
    async (failingStatements) => {
      const { device, connection } = await launchAndEditConnection();
      device.sql.failingStatements = failingStatements;

      await submitConnectionForm({ label: 'Main site', password: 'renewed' });

      expect(await readTable(device, 'connections')).toMatchObject([
        { label: 'School', secretKey: connection.secretKey },
      ]);
      expect(getStoredPasswords(device)).toEqual([TEACHER_ACCOUNT.password]);
    },
  );

  test('a failure with a blank password keeps the stored password', async () => {
    const { device } = await launchInRoomPicker();
    await editConnection();
    device.sql.failingStatements = /COMMIT/;

    await submitConnectionForm({ label: 'Main site', password: '' });

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FAILURE);
    expect(getStoredPasswords(device)).toEqual([TEACHER_ACCOUNT.password]);
  });

  test('a replaced password that could not be deleted is deleted at the next launch', async () => {
    const { device } = await launchAndEditConnection();
    const deleteSecret = failSecretStore(device, 'deleteSecret');
    await submitConnectionForm({ password: 'renewed' });
    deleteSecret.mockRestore();

    await relaunchApp(device);

    expect(getStoredPasswords(device)).toEqual(['renewed']);
  });
});

describe('deleting', () => {
  test.each([/DELETE FROM connections/, /SET isDefault/, /COMMIT/])(
    'a failure of %s is shown and keeps the connection, its rooms and its password',
    async (failingStatements) => {
      const { device } = await launchInRoomPicker();
      device.sql.failingStatements = failingStatements;

      await deleteConnection();

      expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FAILURE);
      expect(await readTable(device, 'connections')).toHaveLength(1);
      expect(await readTable(device, 'rooms')).toHaveLength(1);
      expect(getStoredPasswords(device)).toEqual([TEACHER_ACCOUNT.password]);
    },
  );

  test('a password that could not be deleted is deleted at the next launch', async () => {
    const { device } = await launchInRoomPicker();
    const deleteSecret = failSecretStore(device, 'deleteSecret');
    await deleteConnection();
    deleteSecret.mockRestore();

    await relaunchApp(device);

    expect(getStoredPasswords(device)).toEqual([]);
  });
});

test('a failed Make default is shown and keeps the old default', async () => {
  const { device } = await launchWithTwoConnections();
  await openConnectionsList();
  device.sql.failingStatements = /SET isDefault/;

  await chooseConnectionOption(SECOND_LABEL, 'Make default');

  expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FAILURE);
  expect(getConnectionCard('School')).toHaveTextContent(/Default/);
});

test('a database that accepts no writes does not prevent opening a room', async () => {
  const { device } = await launchInRoomPicker();
  device.sql.failingStatements = /INSERT|UPDATE|DELETE/;

  await relaunchApp(device);
  await pressButton(ROOM_NAME);

  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});
