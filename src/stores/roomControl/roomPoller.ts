import { mergeComputerList } from '@/domain/computerList';
import { trackPoll } from '@/domain/tracking';

import { createPoller, POLL_INTERVAL_MS, type Poller } from './poller';
import type { RoomDependencies, RoomStore } from './roomState';

/** A longer pause between polls is a gap: the tiles are outdated, and a restart can be missed. */
const MAX_POLL_DISTANCE_MS = 3 * POLL_INTERVAL_MS;
/** After this long without a poll, marks and lost locks belong to an earlier lesson. */
const TRACKING_EXPIRY_MS = 2 * 60 * 60 * 1000;

/** Keeps the computers in `store` current. */
export function createRoomPoller(
  store: RoomStore,
  { connectionId, serverRoomId, sessions }: RoomDependencies,
): Poller {
  let lastPolledAt = Date.now();

  async function runPoll(signal: AbortSignal): Promise<void> {
    const requestedAt = Date.now();
    const session = sessions.getState().getSession(connectionId);
    const result = await session.fetchComputers(serverRoomId, signal);
    if (signal.aborted) return;
    if (!result.ok) {
      store.setState({ pollError: result.error });
      return;
    }

    const followsGap = requestedAt - lastPolledAt > MAX_POLL_DISTANCE_MS;
    lastPolledAt = requestedAt;
    store.setState((state) => {
      const list = mergeComputerList(state, result.value);
      return {
        ...list,
        tracking: trackPoll(state.tracking, list.computers, { requestedAt, followsGap }),
        fetchedAt: Date.now(),
        pollError: null,
        isOutdated: false,
      };
    });
  }

  const poller = createPoller({
    runPoll,
    hasUnconfirmedTargets: () =>
      [...store.getState().tracking.values()].some((actions) =>
        actions.some(({ status }) => status === 'accepted'),
      ),
  });

  return {
    ...poller,
    startPolling() {
      const pauseMs = Date.now() - lastPolledAt;
      store.setState({ pollError: null, isOutdated: pauseMs > MAX_POLL_DISTANCE_MS });
      if (pauseMs > TRACKING_EXPIRY_MS) store.setState({ tracking: new Map(), notice: null });
      poller.startPolling();
    },
  };
}
