import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { launchInEditor, readTable, submitConnectionForm } from '../helpers/connections';
import { setOnline } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

test.each([
  ['unknownHost', /^Server not found/],
  ['connectionRefused', /^The server refused the connection/],
  ['localNetworkDenied', /^No access to the local network/],
  ['tlsFailure', /^No secure connection/],
  ['connectionLost', /^The connection was interrupted/],
  ['responseTooLarge', /^The server’s answer is too large/],
])('the transport failure %s has its own message', async (kind, message) => {
  const { device } = await launchInEditor();
  device.transport.setFailure(kind);

  await submitConnectionForm();

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test.each([
  ['maintenanceExpired', /^Maintenance contract expired/],
  ['unsupportedInterface', /^Server version not supported/],
  ['rateLimited', /Wait a minute/],
  ['serverError', /^Unexpected answer/],
  ['htmlError', /^Unexpected answer/],
  ['malformedBody', /^Unexpected answer/],
  ['redirect', /^Unexpected answer/],
])('the server fault %s shows its message and saves nothing', async (fault, message) => {
  const { server, device } = await launchInEditor();
  server.setFaults({ [fault]: true });

  await submitConnectionForm();

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await readTable(device, 'connections')).toEqual([]);
});

test('the sign-in is still pending just before 15 s', async () => {
  const { server } = await launchInEditor();
  server.setFaults({ hang: true });
  await submitConnectionForm();

  await advanceTime(14_999);

  expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
});

test('the sign-in times out after 15 s and can be repeated', async () => {
  const { server } = await launchInEditor();
  server.setFaults({ hang: true });
  await submitConnectionForm();

  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/^The server didn’t answer/);
  expect(screen.getByRole('button', { name: 'Test and save' })).not.toBeBusy();
});

test('without a network the editor says so and sends nothing', async () => {
  const { server, device } = await launchInEditor();
  await setOnline(device, false);

  await submitConnectionForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/^No network/);
  expect(server.requests).toEqual([]);
});

describe('a refusal', () => {
  async function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: {} }));
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('leaves its space to the form while the keyboard is open', async () => {
    await launchInEditor();
    await submitConnectionForm({ password: 'wrong' });

    await emitKeyboardEvent('keyboardDidShow');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('shows again when the keyboard closes', async () => {
    await launchInEditor();
    await submitConnectionForm({ password: 'wrong' });
    await emitKeyboardEvent('keyboardDidShow');

    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Sign-in refused/);
  });
});
