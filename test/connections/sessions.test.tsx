import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT, VIEWER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { getSignIns, relaunchApp } from '../helpers/connections';
import { launchApp, seedConnection } from '../helpers/device';
import {
  createEnvironment,
  launchInRoom,
  launchInRoomPicker,
  ROOM_NAME,
} from '../helpers/environment';
import { getToggle, pressButton, pressToggle, typeText } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

const POLL_INTERVAL_MS = 10_000;

describe('an expired session', () => {
  test('is renewed silently, and the command runs once', async () => {
    const { server } = await launchInRoom();
    server.expireSessions();

    await pressToggle('Internet');

    expect(getToggle('Internet')).toHaveAccessibleName('Internet, Blocked');
    expect(getSignIns(server)).toEqual([TEACHER_ACCOUNT]);
    expect(server.executedCommands).toHaveLength(1);
  });

  test('is renewed by one sign-in for concurrent commands', async () => {
    const { server } = await launchInRoom();
    server.expireSessions();
    server.setFaults({ latencyMs: 500, onlyCalls: ['session'] });

    await pressToggle('Internet');
    await pressToggle('USB');
    await advanceTime(500);

    expect(getSignIns(server)).toHaveLength(1);
    expect(server.executedCommands).toHaveLength(2);
  });

  test('is not renewed again for a late refusal of the old token', async () => {
    const { server } = await launchInRoom();
    server.expireSessions();
    server.setFaults({ latencyMs: 500, onlyLocks: ['internet'] });

    await pressToggle('Internet');
    await pressToggle('USB');
    await advanceTime(1000);

    expect(getSignIns(server)).toHaveLength(1);
    expect(server.executedCommands).toHaveLength(2);
  });
});

describe('a refused silent sign-in', () => {
  async function launchAndRefuseSignIn() {
    const environment = await launchInRoom();
    environment.server.setPassword('teacher', 'renewed');
    environment.server.expireSessions();
    await advanceTime(POLL_INTERVAL_MS);
    return environment;
  }

  test('opens the editor with the server’s reason', async () => {
    await launchAndRefuseSignIn();

    expect(screen.getByRole('heading', { name: 'Edit connection' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/user name or password is incorrect/);
  });

  test('stops all requests, also after leaving the editor', async () => {
    const { server } = await launchAndRefuseSignIn();
    server.clearRequests();

    await pressButton('Back');
    await advanceTime(6 * POLL_INTERVAL_MS);
    await pressButton('Back');

    expect(server.requests).toEqual([]);
  });

  test('opens the editor only once', async () => {
    await launchAndRefuseSignIn();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Sign-in refused' })).toBeOnTheScreen();
  });

  test('is resolved by the new password, which returns to the room', async () => {
    await launchAndRefuseSignIn();

    await typeText('Password', 'renewed');
    await pressButton('Test and save');
    await pressToggle('Internet');

    expect(getToggle('Internet')).toHaveAccessibleName('Internet, Blocked');
  });

  test('at launch opens the editor after a single attempt', async () => {
    const { server, device } = await createEnvironment();
    await seedConnection(device, { password: 'outdated' });

    await launchApp(device);

    expect(screen.getByRole('heading', { name: 'Edit connection' })).toBeOnTheScreen();
    expect(server.requests).toHaveLength(1);
  });
});

describe('a silent sign-in without an answer', () => {
  async function launchAndTimeOutSignIn() {
    const environment = await launchInRoom();
    environment.server.expireSessions();
    environment.server.setFaults({ hang: true, onlyCalls: ['session'] });
    await advanceTime(POLL_INTERVAL_MS + 15_000);
    return environment;
  }

  test('shows the timeout and keeps the room open', async () => {
    await launchAndTimeOutSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent(/^The server didn’t answer/);
    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });

  test('succeeds on Retry once the server answers', async () => {
    const { server } = await launchAndTimeOutSignIn();
    server.resetFaults();

    await pressButton('Retry');
    await advanceTime(15_000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('a rate-limited silent sign-in', () => {
  async function launchAndLimitSignIn() {
    const environment = await launchInRoom();
    environment.server.expireSessions();
    environment.server.setFaults({ rateLimited: true, onlyCalls: ['session'] });
    await advanceTime(POLL_INTERVAL_MS);
    return environment;
  }

  test('is not repeated by the polls of the next minute', async () => {
    const { server } = await launchAndLimitSignIn();

    await advanceTime(59_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many attempts/);
    expect(getSignIns(server)).toHaveLength(1);
  });

  test('is repeated after a minute', async () => {
    const { server } = await launchAndLimitSignIn();
    server.resetFaults();

    await advanceTime(60_000 + POLL_INTERVAL_MS);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('a missing secret', () => {
  test('opens the editor with an explanation and sends nothing', async () => {
    const { server, device } = await launchInRoomPicker();
    device.secretStore.secrets.clear();
    server.clearRequests();

    await relaunchApp(device);

    expect(screen.getByRole('heading', { name: 'Edit connection' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on this phone/);
    expect(server.requests).toEqual([]);
  });

  test('includes one that secure storage cannot decrypt', async () => {
    const { device } = await launchInRoomPicker();
    jest.spyOn(device.secretStore, 'readSecret').mockRejectedValue(new Error('Key invalidated'));

    await relaunchApp(device);

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on this phone/);
  });

  test('is resolved by entering the password', async () => {
    const { device } = await launchInRoomPicker();
    device.secretStore.secrets.clear();
    await relaunchApp(device);

    await typeText('Password', TEACHER_ACCOUNT.password);
    await pressButton('Test and save');

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  });
});

test('a forbidden command shows the server’s reason without a new sign-in', async () => {
  const { server, device } = await createEnvironment();
  await seedConnection(device, VIEWER_ACCOUNT);
  await launchApp(device);
  await pressButton(ROOM_NAME);
  server.clearRequests();

  await pressToggle('Internet');

  expect(screen.getByRole('alert')).toHaveTextContent(/This account may only view rooms/);
  expect(getSignIns(server)).toEqual([]);
});
