import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import {
  getSignIns,
  launchWithTwoConnections,
  SECOND_LABEL,
  SECOND_ROOM_NAME,
} from '../helpers/connections';
import { launchInRoom, ROOM_NAME } from '../helpers/environment';
import { getToggle, pressButton, pressToggle, setOnline } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

async function launchAndBlock(fault = 'maintenanceExpired') {
  const environment = await launchInRoom();
  environment.server.setFaults({ [fault]: true });
  await pressToggle('Internet');
  environment.server.clearRequests();
  return environment;
}

test.each([
  ['maintenanceExpired', 'Maintenance contract expired'],
  ['unsupportedInterface', 'Server version not supported'],
])('%s replaces the room’s controls with a blocking message', async (fault, title) => {
  await launchAndBlock(fault);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.queryAllByRole('switch')).toEqual([]);
});

test('neither time, a network change nor navigation lifts the block', async () => {
  const { server, device } = await launchAndBlock();
  server.resetFaults();

  await advanceTime(60_000);
  await setOnline(device, false);
  await setOnline(device, true);
  await pressButton('Back');

  expect(screen.getByText('Maintenance contract expired')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a refused Sign in again keeps the block and says so', async () => {
  const { server } = await launchAndBlock();

  await pressButton('Sign in again');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Sign-in failed/);
  expect(screen.queryAllByRole('switch')).toEqual([]);
  expect(server.requests).toHaveLength(1);
});

test('an unreachable server keeps the block, and the message says what to do', async () => {
  const { device } = await launchAndBlock();
  device.transport.setFailure('unknownHost');

  await pressButton('Sign in again');

  expect(screen.getByRole('alert')).toHaveTextContent(/Server not found.*Check the address/);
  expect(screen.getByRole('heading', { name: 'Maintenance contract expired' })).toBeOnTheScreen();
});

test('a successful Sign in again lifts the block without resending the command', async () => {
  const { server } = await launchAndBlock();
  server.resetFaults();

  await pressButton('Sign in again');

  expect(getToggle('Internet')).toBeEnabled();
  expect(getSignIns(server)).toEqual([TEACHER_ACCOUNT]);
  expect(server.executedCommands).toEqual([]);
});

test('Sign in again with an outdated password opens the editor', async () => {
  const { server } = await launchAndBlock();
  server.resetFaults();
  server.setPassword('teacher', 'renewed');

  await pressButton('Sign in again');

  expect(screen.getByRole('heading', { name: 'Edit connection' })).toBeOnTheScreen();
});

test('Sign in again is disabled without a network', async () => {
  const { device } = await launchAndBlock();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeDisabled();
});

test('another connection works while one is blocked', async () => {
  const { server, secondServer } = await launchWithTwoConnections();
  server.setFaults({ maintenanceExpired: true });
  await pressButton(ROOM_NAME);

  await pressButton('Choose another connection');
  await pressButton(SECOND_LABEL);
  await pressButton(SECOND_ROOM_NAME);
  await pressToggle('Internet');

  expect(secondServer.executedCommands).toHaveLength(1);
});
