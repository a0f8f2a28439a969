import { createFakeServer } from './createFakeServer';
import { createComputer, createRoom } from './school';
import { signIn } from './testClient';

const LOCK_DELAY_MS = 300;
const POWER_DELAY_MS = 5000;
const ROOM = createRoom({
  name: 'lab',
  computers: [
    createComputer({ name: 'online', loggedInUser: 'pupil.01' }),
    createComputer({ name: 'offline', online: false }),
    createComputer({ name: 'withoutMac', online: false, mac: null }),
  ],
});

let server;
let callApi;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer({
    rooms: [ROOM],
    lockDelayMs: LOCK_DELAY_MS,
    powerDelayMs: POWER_DELAY_MS,
  });
  callApi = await signIn(server);
});

afterEach(() => jest.useRealTimers());

function getComputer(computerId) {
  return server.getComputers('lab').find(({ id }) => id === computerId);
}

async function sendLock(lock, computerIds, enabled = true) {
  return (await callApi('/rooms/lab/locks', { lock, enabled, computerIds })).json();
}

async function sendPower(action, computerIds) {
  return (await callApi('/rooms/lab/power', { action, computerIds })).json();
}

describe('locks', () => {
  test('take effect after lockDelayMs', async () => {
    await sendLock('internet', ['online']);

    jest.advanceTimersByTime(LOCK_DELAY_MS - 1);
    expect(getComputer('online').locks.internet).toBe('off');
    jest.advanceTimersByTime(1);
    expect(getComputer('online').locks.internet).toBe('on');
  });

  test('take effect in the order of the commands', async () => {
    await sendLock('internet', ['online'], true);
    await sendLock('internet', ['online'], false);

    jest.advanceTimersByTime(LOCK_DELAY_MS);

    expect(getComputer('online').locks.internet).toBe('off');
  });

  test('leave other computers unchanged', async () => {
    await sendLock('internet', ['online']);

    jest.advanceTimersByTime(LOCK_DELAY_MS);

    expect(getComputer('offline').locks.internet).toBe('off');
  });

  test('fail for an unknown computer', async () => {
    expect(await sendLock('usb', ['online', 'other'])).toEqual({ failedComputerIds: ['other'] });
  });

  test.each([
    ['printer', 'on'],
    ['usb', 'unknown'],
  ])('are accepted for an offline computer, whose %s lock is then %s', async (lock, state) => {
    const result = await sendLock(lock, ['offline']);

    jest.advanceTimersByTime(LOCK_DELAY_MS);

    expect(result).toEqual({ failedComputerIds: [] });
    expect(getComputer('offline').locks[lock]).toBe(state);
  });

  test('keep only the network and printer locks across a power cycle', () => {
    server.updateComputer('lab', 'online', { locks: { internet: 'on', screen: 'on' } });

    server.updateComputer('lab', 'online', { online: false });
    expect(getComputer('online').locks).toMatchObject({ internet: 'on', screen: 'unknown' });
    server.updateComputer('lab', 'online', { online: true });
    expect(getComputer('online').locks).toMatchObject({ internet: 'on', screen: 'off' });
  });

  test('fail for failingComputerIds, without a state change', async () => {
    server.setFaults({ failingComputerIds: ['online'] });

    const result = await sendLock('internet', ['online', 'offline']);
    jest.advanceTimersByTime(LOCK_DELAY_MS);

    expect(result).toEqual({ failedComputerIds: ['online'] });
    expect(getComputer('online').locks.internet).toBe('off');
    expect(getComputer('offline').locks.internet).toBe('on');
  });

  test('succeed for ignoringComputerIds, without a state change', async () => {
    server.setFaults({ ignoringComputerIds: ['online'] });

    const result = await sendLock('internet', ['online']);
    jest.advanceTimersByTime(LOCK_DELAY_MS);

    expect(result).toEqual({ failedComputerIds: [] });
    expect(getComputer('online').locks.internet).toBe('off');
  });
});

describe('power actions', () => {
  test.each([
    ['shutdown', 'online', false],
    ['wake', 'offline', true],
  ])('%s takes effect after powerDelayMs', async (action, computerId, expectedOnline) => {
    await sendPower(action, [computerId]);

    jest.advanceTimersByTime(POWER_DELAY_MS - 1);
    expect(getComputer(computerId).online).toBe(!expectedOnline);
    jest.advanceTimersByTime(1);
    expect(getComputer(computerId).online).toBe(expectedOnline);
  });

  test('restart goes offline and returns without a user', async () => {
    await sendPower('restart', ['online']);

    jest.advanceTimersByTime(POWER_DELAY_MS / 2);
    expect(getComputer('online').online).toBe(false);
    jest.advanceTimersByTime(POWER_DELAY_MS / 2);
    expect(getComputer('online')).toMatchObject({ online: true, loggedInUser: null });
  });

  test('logoff clears the user', async () => {
    await sendPower('logoff', ['online']);

    jest.advanceTimersByTime(LOCK_DELAY_MS);

    expect(getComputer('online')).toMatchObject({ online: true, loggedInUser: null });
  });

  test('wake fails without a MAC address', async () => {
    const result = await sendPower('wake', ['offline', 'withoutMac']);

    expect(result).toEqual({ failedComputerIds: ['withoutMac'] });
  });

  test.each(['shutdown', 'restart', 'logoff'])('%s fails when offline', async (action) => {
    expect(await sendPower(action, ['offline'])).toEqual({ failedComputerIds: ['offline'] });
  });

  test('hold no timers', async () => {
    await sendPower('restart', ['online']);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('are dropped for a removed computer', async () => {
    await sendPower('shutdown', ['online']);
    server.removeComputers('lab', ['online']);

    jest.advanceTimersByTime(POWER_DELAY_MS);

    expect(getComputer('online')).toBeUndefined();
  });
});
