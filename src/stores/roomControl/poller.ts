export const POLL_INTERVAL_MS = 10_000;
const FOLLOW_UP_DELAYS_MS = [1000, 2000, 4000];

export interface Poller {
  startPolling(): void;
  stopPolling(): void;
  /** Replaces a running poll. Resolves to true when a poll has ended, to false if polling stops. */
  pollNow(): Promise<boolean>;
  /** Discards a running poll, whose response may predate a command, and shortens the next delays. */
  startFollowUps(): void;
}

interface PollerOptions {
  /** Must not apply its response once `signal` is aborted. */
  runPoll(signal: AbortSignal): Promise<void>;
  hasUnconfirmedTargets(): boolean;
}

/** Runs at most one poll at a time. */
export function createPoller({ runPoll, hasUnconfirmedTargets }: PollerOptions): Poller {
  let isActive = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let abortController: AbortController | null = null;
  let followUpDelaysMs: number[] = [];
  const waitingCallbacks: ((hasPolled: boolean) => void)[] = [];

  function cancelPoll(): void {
    clearTimeout(timer);
    abortController?.abort();
    abortController = null;
  }

  function notifyWaiting(hasPolled: boolean): void {
    for (const callback of waitingCallbacks.splice(0)) callback(hasPolled);
  }

  function scheduleNextPoll(): void {
    const followUpDelayMs = hasUnconfirmedTargets() ? followUpDelaysMs.shift() : undefined;
    timer = setTimeout(() => void startPoll(), followUpDelayMs ?? POLL_INTERVAL_MS);
  }

  async function startPoll(): Promise<void> {
    cancelPoll();
    abortController = new AbortController();
    const { signal } = abortController;
    await runPoll(signal);
    if (signal.aborted) return;
    scheduleNextPoll();
    notifyWaiting(true);
  }

  return {
    startPolling() {
      isActive = true;
      void startPoll();
    },

    stopPolling() {
      isActive = false;
      cancelPoll();
      notifyWaiting(false);
    },

    pollNow() {
      if (!isActive) return Promise.resolve(false);
      void startPoll();
      return new Promise((resolve) => waitingCallbacks.push(resolve));
    },

    startFollowUps() {
      if (!isActive) return;
      cancelPoll();
      followUpDelaysMs = [...FOLLOW_UP_DELAYS_MS];
      timer = setTimeout(() => void startPoll(), FOLLOW_UP_DELAYS_MS[0]);
    },
  };
}
