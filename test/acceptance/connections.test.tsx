import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { createNumberedRoom } from '../../dev/fakeServer/school';
import { NodeTlsTransport } from '../fakes/NodeTlsTransport';
import {
  chooseConnectionOption,
  getConnectionCard,
  getSignIns,
  getStoredPasswords,
  openConnectionsList,
  readTable,
  relaunchApp,
  submitConnectionForm,
} from '../helpers/connections';
import { createDevice, launchApp, seedConnection } from '../helpers/device';
import { ROOM_NAME } from '../helpers/environment';
import {
  findAndPressButton,
  getPinnedEndpoint,
  launchInEditorOverHttps,
  launchInRoomPickerOverHttps,
  startHttpsServer,
} from '../helpers/httpsEnvironment';

test('acceptance check 1: the first connection is listed and opens the server’s rooms', async () => {
  const { server, address } = await launchInEditorOverHttps({ isCertificateTrusted: true });

  await submitConnectionForm({ label: 'School', address });

  expect(await screen.findByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  expect(server.requests).toEqual([
    { method: 'POST', path: '/api/v1/session', body: TEACHER_ACCOUNT },
    { method: 'GET', path: '/api/v1/rooms', body: null },
  ]);
  await openConnectionsList();
  expect(getConnectionCard('School')).toHaveTextContent(`teacher · ${address}`, { exact: false });
});

test('acceptance check 2: a wrong password shows an error and saves nothing', async () => {
  const { server, device, address } = await launchInEditorOverHttps({ isCertificateTrusted: true });

  await submitConnectionForm({ address, password: 'wrong' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/user name or password is incorrect/);
  expect(getSignIns(server)).toEqual([{ username: 'teacher', password: 'wrong' }]);
  expect(await readTable(device, 'connections')).toEqual([]);
  expect(getStoredPasswords(device)).toEqual([]);
});

test('acceptance check 11: after a relaunch the new default connection’s rooms open', async () => {
  const first = await startHttpsServer();
  const second = await startHttpsServer({
    rooms: [createNumberedRoom({ name: 'Studio', pupilCount: 2 })],
  });
  const device = await createDevice(new NodeTlsTransport());
  await seedConnection(device, getPinnedEndpoint(first.listener));
  await seedConnection(device, {
    ...getPinnedEndpoint(second.listener),
    label: 'Annex',
    isDefault: false,
  });
  await launchApp(device);
  await screen.findByRole('button', { name: ROOM_NAME });
  await openConnectionsList();
  first.server.clearRequests();

  await chooseConnectionOption('Annex', 'Make default');
  await relaunchApp(device);

  expect(await screen.findByRole('button', { name: 'Studio' })).toBeOnTheScreen();
  expect(screen.queryByText(ROOM_NAME)).not.toBeOnTheScreen();
  expect(getSignIns(second.server)).toEqual([TEACHER_ACCOUNT]);
  expect(first.server.requests).toEqual([]);
});

test('acceptance check 12: an expired maintenance contract blocks the room’s commands', async () => {
  const { server } = await launchInRoomPickerOverHttps();
  server.setFaults({ maintenanceExpired: true });
  server.clearRequests();

  await findAndPressButton(ROOM_NAME);

  expect(await screen.findByText('Maintenance contract expired')).toBeOnTheScreen();
  expect(screen.queryAllByRole('switch')).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Power' })).not.toBeOnTheScreen();
  expect(server.requests).toEqual([
    { method: 'GET', path: '/api/v1/rooms/lab/computers', body: null },
  ]);
});
