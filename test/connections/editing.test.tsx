import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import {
  addSecondServer,
  editConnection,
  getConnectionCard,
  getSignIns,
  getStoredPasswords,
  readTable,
  relaunchApp,
  SECOND_HOST,
  SECOND_ROOM_NAME,
} from '../helpers/connections';
import { SERVER_HOST } from '../helpers/device';
import { launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton, typeText } from '../helpers/interactions';

async function launchAndEditConnection() {
  const environment = await launchInRoomPicker();
  const secondServer = addSecondServer(environment.device);
  await editConnection();
  environment.server.clearRequests();
  return { ...environment, secondServer };
}

test('the editor shows the saved fields, but never the password', async () => {
  await launchAndEditConnection();

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('School');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_HOST);
  expect(screen.getByLabelText('User name')).toHaveDisplayValue('teacher');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('a changed label shows in the list, and the connection stays the default', async () => {
  await launchAndEditConnection();

  await typeText('Label', 'Main site');
  await pressButton('Test and save');

  expect(getConnectionCard('Main site')).toHaveTextContent(/Default/);
  expect(screen.queryByText('School')).not.toBeOnTheScreen();
});

test('a blank password keeps the stored one', async () => {
  const { server, device } = await launchAndEditConnection();

  await pressButton('Test and save');

  expect(getSignIns(server)).toEqual([TEACHER_ACCOUNT]);
  expect(getStoredPasswords(device)).toEqual([TEACHER_ACCOUNT.password]);
});

test('another spelling of the same host keeps the stored password', async () => {
  const { server } = await launchAndEditConnection();

  await typeText('Server address', 'https://SERVER.school.example/');
  await pressButton('Test and save');

  expect(getSignIns(server)).toEqual([TEACHER_ACCOUNT]);
});

test('a new password replaces the stored one', async () => {
  const { server, device } = await launchAndEditConnection();
  server.setPassword('teacher', 'renewed');

  await typeText('Password', 'renewed');
  await pressButton('Test and save');

  expect(getStoredPasswords(device)).toEqual(['renewed']);
});

test('the stored password is not sent to another host', async () => {
  const { secondServer } = await launchAndEditConnection();

  await typeText('Server address', SECOND_HOST);
  await pressButton('Test and save');

  expect(screen.getByText(/never sent to another server/)).toBeOnTheScreen();
  expect(secondServer.requests).toEqual([]);
});

test('restoring the host withdraws the request for the password', async () => {
  await launchAndEditConnection();
  await typeText('Server address', SECOND_HOST);
  await pressButton('Test and save');

  await typeText('Server address', SERVER_HOST);

  expect(screen.queryByText(/never sent to another server/)).not.toBeOnTheScreen();
});

test('another host with its password opens that server’s rooms', async () => {
  await launchAndEditConnection();

  await typeText('Server address', SECOND_HOST);
  await typeText('Password', TEACHER_ACCOUNT.password);
  await pressButton('Test and save');

  expect(screen.getByRole('button', { name: SECOND_ROOM_NAME })).toBeOnTheScreen();
});

test('the previous host’s cached rooms are not offered for the new host', async () => {
  const { device, secondServer } = await launchAndEditConnection();
  secondServer.setFaults({ hang: true, onlyCalls: ['rooms'] });

  await typeText('Server address', SECOND_HOST);
  await typeText('Password', TEACHER_ACCOUNT.password);
  await pressButton('Test and save');

  expect(screen.queryByText(ROOM_NAME)).not.toBeOnTheScreen();
  expect(await readTable(device, 'rooms')).toEqual([]);
});

test('a refused edit leaves the old connection working', async () => {
  const { device } = await launchAndEditConnection();
  await typeText('Password', 'wrong');

  await pressButton('Test and save');
  await relaunchApp(device);
  await pressButton(ROOM_NAME);

  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});
