import { type Action, isPowerAction } from './command';
import type { Computer, LockState } from './computer';
import { toLockState } from './lockState';

/** One poll interval: the follow-up polls end before it, so the next regular poll decides. */
const LOCK_CONFIRMATION_TIMEOUT_MS = 10_000;
const POWER_CONFIRMATION_TIMEOUT_MS = 120_000;

/**
 * sending → accepted → confirmed is the normal course. `rejected`: the server named the computer
 * as failed. `unconfirmed`: the state did not follow in time, or the response never arrived.
 */
export type TrackedStatus = 'sending' | 'accepted' | 'confirmed' | 'rejected' | 'unconfirmed';

/** The latest action that this phone sent to one computer on one channel. */
export interface TrackedAction {
  batchId: number;
  action: Action;
  status: TrackedStatus;
  sentAt: number;
  respondedAt: number | null;
  /** The computer as it was when the action was sent. */
  previousComputer: Computer;
  /** The lock's state before the action, for Undo; `unknown` for a power action. */
  previousLockState: LockState;
  /** Locks only: this phone had set the same state before, which Undo keeps expecting. */
  isRepetition: boolean;
  /** Restart only: the computer has been off since. */
  hasGoneOffline: boolean;
  /** Locks only: a poll has shown the opposite state after the confirmation. */
  isOverridden: boolean;
}

export interface PollTiming {
  requestedAt: number;
  /** Polling was interrupted for long enough to miss a whole restart. */
  followsGap: boolean;
}

export function isPending({ status }: TrackedAction): boolean {
  return status === 'sending' || status === 'accepted';
}

export function isFailed({ status }: TrackedAction): boolean {
  return status === 'rejected' || status === 'unconfirmed';
}

/** Applies a polled `computer` to `tracked`; returns `tracked` itself if nothing changes. */
export function reconcileTrackedAction(
  tracked: TrackedAction,
  computer: Computer,
  poll: PollTiming,
): TrackedAction {
  if (tracked.status === 'sending') return tracked;
  if (tracked.status === 'confirmed') {
    return !tracked.isOverridden && hasOppositeLockState(tracked.action, computer)
      ? { ...tracked, isOverridden: true }
      : tracked;
  }
  if (isStateReached(tracked, computer) || isSettledByPowerState(tracked, computer)) {
    return { ...tracked, status: 'confirmed' };
  }
  const isAccepted = tracked.status === 'accepted';
  if (isPowerAction(tracked.action, 'restart') && !tracked.hasGoneOffline) {
    if (!computer.online) return { ...tracked, hasGoneOffline: true };
    // A restart can begin and end between two polls, and then only the ended user session shows.
    const isUnobserved =
      poll.followsGap || (isOverdue(tracked, poll) && hasUserChanged(tracked, computer));
    if (isAccepted && isUnobserved) return { ...tracked, status: 'confirmed' };
  }
  return isAccepted && isOverdue(tracked, poll) ? { ...tracked, status: 'unconfirmed' } : tracked;
}

export function hasOppositeLockState(action: Action, computer: Computer): boolean {
  return action.type === 'lock' && computer.locks[action.lock] === toLockState(!action.enabled);
}

function isStateReached(tracked: TrackedAction, computer: Computer): boolean {
  const { action } = tracked;
  if (action.type === 'lock') return computer.locks[action.lock] === toLockState(action.enabled);
  switch (action.power) {
    case 'wake':
      return computer.online;
    case 'shutdown':
      return !computer.online;
    case 'restart':
      return tracked.hasGoneOffline && computer.online;
    case 'logoff':
      return computer.loggedInUser === null || hasUserChanged(tracked, computer);
  }
}

function hasUserChanged({ previousComputer }: TrackedAction, computer: Computer): boolean {
  return computer.loggedInUser !== previousComputer.loggedInUser;
}

/**
 * A computer that is off cannot report screen, input or USB locks. The action counts as settled,
 * so that the lock is reported as lost if the computer starts without it.
 */
function isSettledByPowerState(tracked: TrackedAction, computer: Computer): boolean {
  const { action, status, previousComputer } = tracked;
  if (action.type !== 'lock') return false;
  if (status === 'accepted') return !computer.online && computer.locks[action.lock] === 'unknown';
  return action.enabled && !previousComputer.online && computer.online;
}

function isOverdue({ action, respondedAt }: TrackedAction, poll: PollTiming): boolean {
  const timeoutMs =
    action.type === 'lock' ? LOCK_CONFIRMATION_TIMEOUT_MS : POWER_CONFIRMATION_TIMEOUT_MS;
  return respondedAt !== null && poll.requestedAt - respondedAt >= timeoutMs;
}
