import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { RESCAN_DELAY_MS } from '@/screens/scanner/useRoomScan';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { createNumberedRoom } from '../../dev/fakeServer/school';
import { launchApp, seedConnection, SERVER_HOST } from '../helpers/device';
import { createEnvironment, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, pressButton, setOnline, typeText } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';
import { createCodeText, launchInScanner, scanCode } from './helpers';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const UNKNOWN_SERVER_CODE = createCodeText({ host: 'Other.Example:8443' });

async function scanWithTwoMatchingConnections() {
  const { device } = await createEnvironment();
  await seedConnection(device, { host: 'other.example' });
  await seedConnection(device, { label: 'First account', isDefault: false });
  await seedConnection(device, { label: 'Second account', isDefault: false });
  await launchApp(device);
  await pressButton('Scan QR');
  await scanCode(device, createCodeText());
}

test('the opened room has the name from the server, not from the code', async () => {
  const { device } = await launchInScanner();

  await scanCode(device, createCodeText({ name: 'Forged name' }));

  expect(screen.getByRole('heading', { name: ROOM_NAME })).toBeVisible();
});

test('a code that is reported repeatedly causes one request and one haptic', async () => {
  const { device, server } = await launchInScanner();
  server.setFaults({ hang: true });
  Haptics.notificationAsync.mockClear();

  await scanCode(device, createCodeText(), createCodeText());

  expect(server.requests).toHaveLength(1);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a second code is ignored while the first room opens', async () => {
  const { device, server } = await launchInScanner();
  server.setFaults({ hang: true });

  await scanCode(device, createCodeText(), 'https://example.org');

  expect(screen.getByRole('alert')).toHaveTextContent('Opening the room…');
});

test.each([
  ['a URL', 'https://example.org', 'Not a room code'],
  ['a higher version', createCodeText({ v: 2 }), 'Please update Raumpult'],
  ['a removed room', createCodeText({ room: 'removed' }), 'Room not found'],
])('%s is reported', async (_description, text, expectedTitle) => {
  const { device } = await launchInScanner();

  await scanCode(device, text);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('scanning continues after "Not a room code"', async () => {
  const { device } = await launchInScanner();
  await scanCode(device, 'https://example.org');

  await scanCode(device, createCodeText());

  expect(getTile('PC 01')).toBeVisible();
});

test('a room that is missing from the cached list opens after a new fetch', async () => {
  const { device, server } = await launchInScanner();
  server.setRooms([createNumberedRoom({ id: 'new', name: 'New room', pupilCount: 1 })]);

  await scanCode(device, createCodeText({ room: 'new' }));

  expect(screen.getByRole('heading', { name: 'New room' })).toBeVisible();
});

test('a cached room that the server has removed is not opened', async () => {
  const { device, server } = await launchInScanner();
  server.removeRoom(ROOM_ID);

  await scanCode(device, createCodeText());

  expect(screen.getByText('Room not found')).toBeVisible();
});

test('an unknown server is displayed with a caution and receives no request', async () => {
  const { device } = await launchInScanner();
  const sendRequest = jest.spyOn(device.transport, 'sendRequest');

  await scanCode(device, UNKNOWN_SERVER_CODE);

  expect(screen.getByText('other.example:8443')).toBeVisible();
  expect(screen.getByText(/^Anyone can replace a code on a door/)).toBeVisible();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a declined code that stays in view is not offered again', async () => {
  const { device } = await launchInScanner();
  await scanCode(device, UNKNOWN_SERVER_CODE);
  await advanceTime(RESCAN_DELAY_MS);
  await scanCode(device, UNKNOWN_SERVER_CODE);
  await pressButton('Cancel');

  await scanCode(device, UNKNOWN_SERVER_CODE);

  expect(screen.queryByText('Add this server?')).toBeNull();
});

test('a declined code is offered again after it was out of view', async () => {
  const { device } = await launchInScanner();
  await scanCode(device, UNKNOWN_SERVER_CODE);
  await pressButton('Cancel');
  await advanceTime(RESCAN_DELAY_MS);

  await scanCode(device, UNKNOWN_SERVER_CODE);

  expect(screen.getByText('Add this server?')).toBeVisible();
});

test('on a fresh install, the scanned room opens once its server is saved', async () => {
  const { device } = await createEnvironment();
  await launchApp(device);
  await pressButton('Scan QR');
  await scanCode(device, createCodeText());
  await pressButton('Add connection');
  await typeText('Label', 'School');
  await typeText('User name', TEACHER_ACCOUNT.username);
  await typeText('Password', TEACHER_ACCOUNT.password);

  await pressButton('Test and save');

  expect(screen.getByRole('heading', { name: ROOM_NAME })).toBeVisible();
});

test('adding an unknown server pre-fills its host and releases the camera', async () => {
  const { device } = await launchInScanner();
  await scanCode(device, UNKNOWN_SERVER_CODE);

  await pressButton('Add connection');

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('other.example:8443');
  expect(device.scanner.cameraProps).toBeNull();
});

test('several matching connections are offered for choice', async () => {
  await scanWithTwoMatchingConnections();

  expect(screen.getAllByText(`teacher · ${SERVER_HOST}`)).toHaveLength(2);
});

test('the chosen connection opens the room', async () => {
  await scanWithTwoMatchingConnections();

  await pressButton(/^Second account/);

  expect(screen.getByRole('heading', { name: ROOM_NAME })).toBeVisible();
  expect(screen.getByText('Second account')).toBeVisible();
});

test('offline, a code sends no request', async () => {
  const { device, server } = await launchInScanner();
  await setOnline(device, false);

  await scanCode(device, createCodeText());

  expect(screen.getByText('No network')).toBeVisible();
  expect(server.requests).toEqual([]);
});

test('Retry opens the room of a code that was scanned offline', async () => {
  const { device } = await launchInScanner();
  await setOnline(device, false);
  await scanCode(device, createCodeText());
  await setOnline(device, true);

  await pressButton('Retry');

  expect(getTile('PC 01')).toBeVisible();
});

test('a blocking error leads to the connection’s blocking message', async () => {
  const { device, server } = await launchInScanner();
  server.setFaults({ maintenanceExpired: true });

  await scanCode(device, createCodeText());

  expect(screen.getByText('Maintenance contract expired')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeVisible();
});

test('a response that arrives after leaving the scanner opens no room', async () => {
  const { device, server } = await launchInScanner();
  server.setFaults({ latencyMs: 1000 });
  await scanCode(device, createCodeText());
  await pressButton('Choose manually');

  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Scan QR' })).toBeVisible();
});
