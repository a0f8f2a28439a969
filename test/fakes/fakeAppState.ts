/** React Native's AppState, with a state that tests can change. */
export const fakeAppState = {
  currentState: 'active',
  listeners: new Set<(state: string) => void>(),

  addEventListener(_eventName: string, listener: (state: string) => void) {
    fakeAppState.listeners.add(listener);
    return { remove: () => fakeAppState.listeners.delete(listener) };
  },

  setState(state: string) {
    fakeAppState.currentState = state;
    for (const listener of [...fakeAppState.listeners]) listener(state);
  },
};
