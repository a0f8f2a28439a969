import { act } from '@testing-library/react-native';

/** Lets promises settle and React commit, without advancing any timer. */
export async function flushUpdates() {
  await act(async () => {});
}

/** Needs fake timers. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
