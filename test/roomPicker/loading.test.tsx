import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createNumberedRoom, generateSchool } from '../../dev/fakeServer/school';
import { readTable, relaunchApp } from '../helpers/connections';
import { launchApp, seedConnection } from '../helpers/device';
import { createEnvironment, launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton, setOnline } from '../helpers/interactions';
import { advanceTime, flushUpdates } from '../helpers/time';

const NEW_ROOM = createNumberedRoom({ name: 'Studio', pupilCount: 2 });

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

async function pullToRefresh() {
  fireEvent(getRefreshControl(), 'refresh');
  await flushUpdates();
}

async function launchWithoutCache(faults) {
  const { server, device } = await createEnvironment();
  await seedConnection(device);
  server.setFaults(faults);
  await launchApp(device);
  return { server, device };
}

describe('refreshing', () => {
  test('a pull replaces the list', async () => {
    const { server } = await launchInRoomPicker();
    server.setRooms([NEW_ROOM]);

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Studio' })).toBeOnTheScreen();
    expect(screen.queryByText(ROOM_NAME)).not.toBeOnTheScreen();
  });

  test.each([
    [999, true],
    [1000, false],
  ])('%i ms into a pull of 1 s, refreshing is %s', async (elapsedMs, isRefreshing) => {
    const { server } = await launchInRoomPicker();
    server.setFaults({ latencyMs: 1000 });
    await pullToRefresh();

    await advanceTime(elapsedMs);

    expect(getRefreshControl().props.refreshing).toBe(isRefreshing);
  });

  test('an older response does not overwrite a newer list', async () => {
    const { server } = await launchInRoomPicker();
    server.setFaults({ latencyMs: 1000 });
    await pullToRefresh();
    server.resetFaults();
    server.setRooms([NEW_ROOM]);

    await pullToRefresh();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Studio' })).toBeOnTheScreen();
  });
});

describe('cache', () => {
  test('without one, a skeleton shows until the server answers', async () => {
    await launchWithoutCache({ hang: true });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the rooms before any response', async () => {
    const { server, device } = await launchInRoomPicker();
    server.setFaults({ hang: true });

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeEnabled();
  });

  test.each([
    ['other rooms', [NEW_ROOM], [{ name: 'Studio', computerCount: 3 }]],
    ['an empty list', [], []],
  ])('is replaced by %s', async (_description, rooms, expectedRows) => {
    const { server, device } = await launchInRoomPicker();
    server.setRooms(rooms);

    await pullToRefresh();

    expect(await readTable(device, 'rooms')).toMatchObject(expectedRows);
  });

  test('keeps a name with quotes, SQL and emoji unchanged', async () => {
    const name = `"A" '); DROP TABLE rooms; -- \\ 🖥`;
    const rooms = [createNumberedRoom({ id: '007', name, pupilCount: 1 })];
    const { device } = await launchInRoomPicker({ rooms });

    expect(await readTable(device, 'rooms')).toMatchObject([{ serverRoomId: '007', name }]);
  });
});

describe('offline', () => {
  async function relaunchOffline() {
    const { server, device } = await launchInRoomPicker();
    await advanceTime(30 * 60_000);
    await setOnline(device, false);
    device.transport.setFailure('unknownHost');
    await relaunchApp(device);
    return { server, device };
  }

  test('the cached rooms show with the time of their last update', async () => {
    await relaunchOffline();

    expect(screen.getByRole('alert')).toHaveTextContent(/^No network.*Last updated 10:00/);
    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeDisabled();
  });

  test('a pull sends no request', async () => {
    const { device } = await relaunchOffline();
    const sendRequest = jest.spyOn(device.transport, 'sendRequest');

    await pullToRefresh();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('the list is fetched again when the network returns', async () => {
    const { server, device } = await relaunchOffline();
    server.setRooms([NEW_ROOM]);
    device.transport.setFailure(null);

    await setOnline(device, true);

    expect(screen.getByRole('button', { name: 'Studio' })).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('without a cache the screen says that there is no network', async () => {
    const { device } = await launchWithoutCache({ hang: true });

    await setOnline(device, false);

    expect(screen.getByRole('heading', { name: 'No network' })).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test.each(['serverError', 'htmlError', 'malformedBody', 'redirect'])(
    '%s is an unexpected answer, not an empty list',
    async (fault) => {
      await launchWithoutCache({ [fault]: true, onlyCalls: ['rooms'] });

      expect(screen.getByRole('heading', { name: /^Unexpected answer/ })).toBeOnTheScreen();
    },
  );

  test('Retry after a timeout loads the rooms', async () => {
    const { server } = await launchWithoutCache({ hang: true });
    await advanceTime(15_000);
    server.resetFaults();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  });

  test('a failed refresh keeps the list and shows its age', async () => {
    const { server } = await launchInRoomPicker();
    server.setFaults({ htmlError: true });

    await pullToRefresh();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Unexpected answer.*Last updated 10:00/);
    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeEnabled();
  });

  test('a successful Retry removes the banner', async () => {
    const { server } = await launchInRoomPicker();
    server.setFaults({ htmlError: true });
    await pullToRefresh();
    server.resetFaults();

    await pressButton('Retry');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('limits', () => {
  const TOO_LARGE = { name: 'The server’s answer is too large' };

  test('2,001 rooms are refused', async () => {
    await launchInRoomPicker({ rooms: generateSchool({ roomCount: 2001, computerCount: 1 }) });

    expect(screen.getByRole('heading', TOO_LARGE)).toBeOnTheScreen();
  });

  test('a response over 5 MB is refused', async () => {
    const name = 'x'.repeat(5 * 1024 * 1024);

    await launchInRoomPicker({ rooms: [createNumberedRoom({ id: 'x', name, pupilCount: 0 })] });

    expect(screen.getByRole('heading', TOO_LARGE)).toBeOnTheScreen();
  });

  test('a room of 1,001 computers is refused', async () => {
    await launchInRoomPicker({ rooms: generateSchool({ roomCount: 1, computerCount: 1001 }) });

    await pressButton('Room 1');

    expect(screen.getByRole('heading', TOO_LARGE)).toBeOnTheScreen();
  });
});
