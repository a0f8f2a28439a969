import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import {
  addSecondServer,
  editConnection,
  launchInEditor,
  matchFingerprint,
  readTable,
  relaunchApp,
  SECOND_HOST,
  submitConnectionForm,
} from '../helpers/connections';
import { launchApp, seedConnection, SERVER_HOST } from '../helpers/device';
import { createEnvironment, launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton, typeText } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

const SAVED_FINGERPRINT = 'a1'.repeat(32);
const NEW_FINGERPRINT = 'b2'.repeat(32);

async function launchWithPin() {
  const { server, device } = await createEnvironment();
  device.transport.setCertificate(SERVER_HOST, {
    fingerprint: SAVED_FINGERPRINT,
    isTrusted: false,
  });
  await seedConnection(device, { certificateFingerprint: SAVED_FINGERPRINT });
  await launchApp(device);
  server.clearRequests();
  return { server, device };
}

async function openRoomAfterCertificateChange({ isTrusted = false } = {}) {
  const { server, device } = await launchWithPin();
  device.transport.setCertificate(SERVER_HOST, { fingerprint: NEW_FINGERPRINT, isTrusted });
  await pressButton(ROOM_NAME);
  return { server, device };
}

test('declining an untrusted certificate sends and saves nothing', async () => {
  const { server, device } = await launchInEditor();
  device.transport.setCertificate(SERVER_HOST, { isTrusted: false });
  await submitConnectionForm();

  await pressButton('Cancel');

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_HOST);
  expect(server.requests).toEqual([]);
  expect(await readTable(device, 'connections')).toEqual([]);
});

test('a trusted certificate is not pinned, so its renewal works', async () => {
  const { device } = await launchInEditor();
  await submitConnectionForm();

  device.transport.setCertificate(SERVER_HOST, { fingerprint: NEW_FINGERPRINT });
  await relaunchApp(device);
  await pressButton(ROOM_NAME);

  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('a certificate that is no longer trusted stops the connection', async () => {
  const { server, device } = await launchInRoomPicker();
  device.transport.setCertificate(SERVER_HOST, { fingerprint: NEW_FINGERPRINT, isTrusted: false });
  server.clearRequests();

  await pressButton(ROOM_NAME);

  expect(screen.getByRole('heading', { name: 'Unknown certificate' })).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('the editor shows the saved fingerprint', async () => {
  await launchWithPin();

  await editConnection();

  expect(screen.getByText(matchFingerprint(SAVED_FINGERPRINT))).toBeOnTheScreen();
});

test('an edit keeps the pin', async () => {
  const { device } = await launchWithPin();
  await editConnection();

  await typeText('Label', 'Main site');
  await pressButton('Test and save');

  expect(await readTable(device, 'connections')).toMatchObject([
    { label: 'Main site', certificateFingerprint: SAVED_FINGERPRINT },
  ]);
});

test('the saved fingerprint is not used for another host', async () => {
  const { device } = await launchWithPin();
  const secondServer = addSecondServer(device);
  device.transport.setCertificate(SECOND_HOST, {
    fingerprint: SAVED_FINGERPRINT,
    isTrusted: false,
  });
  await editConnection();

  await submitConnectionForm({ address: SECOND_HOST });

  expect(screen.getByText('Is this your school’s server?')).toBeOnTheScreen();
  expect(secondServer.requests).toEqual([]);
});

describe('a changed pinned certificate', () => {
  test('is refused even if the phone trusts it', async () => {
    const { server } = await openRoomAfterCertificateChange({ isTrusted: true });

    await advanceTime(60_000);

    expect(screen.getByText('The server’s certificate has changed')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('cannot be accepted with the stored password', async () => {
    const { server } = await openRoomAfterCertificateChange();

    await pressButton('Edit connection');
    await pressButton('Test and save');

    expect(screen.getByText(/Enter your password/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('that an edit discovers asks for the password', async () => {
    const { server, device } = await launchWithPin();
    await editConnection();
    device.transport.setCertificate(SERVER_HOST, { fingerprint: NEW_FINGERPRINT });

    await pressButton('Test and save');

    expect(screen.getByText(/new certificate\. Enter your password/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('that the phone trusts is accepted without a new pin', async () => {
    const { device } = await openRoomAfterCertificateChange({ isTrusted: true });
    await pressButton('Edit connection');
    await typeText('Password', TEACHER_ACCOUNT.password);
    await pressButton('Test and save');

    await pressButton('Trust and save');

    expect(await readTable(device, 'connections')).toMatchObject([
      { certificateFingerprint: null },
    ]);
  });

  test('gets no password from Sign in again', async () => {
    const { server } = await openRoomAfterCertificateChange();

    await pressButton('Sign in again');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Sign-in failed/);
    expect(server.requests).toEqual([]);
  });

  test('is replaced on screen by the one that Sign in again meets', async () => {
    const { device } = await openRoomAfterCertificateChange();
    device.transport.setCertificate(SERVER_HOST, { fingerprint: 'c3'.repeat(32) });

    await pressButton('Sign in again');

    expect(screen.getByText(matchFingerprint('c3'.repeat(32)))).toBeOnTheScreen();
  });

  test('of a captive portal needs no password once the saved one is back', async () => {
    const { device } = await openRoomAfterCertificateChange();
    device.transport.setCertificate(SERVER_HOST, { fingerprint: SAVED_FINGERPRINT });

    await pressButton('Sign in again');

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });
});
