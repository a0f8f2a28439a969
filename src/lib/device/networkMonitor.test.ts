import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { fakeAppState } from '../../../test/fakes/fakeAppState';
import { deviceNetworkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const removeNetworkListener = jest.fn();
let listener;
let unsubscribe;

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function subscribeToMonitor(initialState) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  unsubscribe = deviceNetworkMonitor.subscribe(listener);
}

function emitChange(state) {
  jest.mocked(addNetworkStateListener).mock.lastCall[0](state);
}

beforeEach(() => {
  listener = jest.fn();
  removeNetworkListener.mockClear();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeNetworkListener });
});

afterEach(() => unsubscribe());

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
  [{ isConnected: false }, false],
])('for the state %j, isOnline is %s', async (state, isOnline) => {
  subscribeToMonitor(state);

  await flushPromises();

  expect(listener.mock.calls).toEqual([[isOnline]]);
});

test('a change is reported', async () => {
  subscribeToMonitor({ isConnected: true });
  await flushPromises();

  emitChange({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a read that started before a change does not overwrite it', async () => {
  subscribeToMonitor({ isConnected: false });

  emitChange({ isConnected: true });
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a failed read counts as online', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValueOnce(new Error('Unable to access network'));
  subscribeToMonitor({ isConnected: false });

  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('the state is read again when the app returns to the foreground', async () => {
  subscribeToMonitor({ isConnected: false });
  await flushPromises();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  fakeAppState.setState('active');
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('unsubscribing removes both native listeners', () => {
  subscribeToMonitor({});

  unsubscribe();

  expect(removeNetworkListener).toHaveBeenCalled();
  expect(fakeAppState.listeners.size).toBe(0);
});
