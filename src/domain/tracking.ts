import { type ApiResult, isOutcomeUnknown } from './apiResult';
import { type Action, type Channel, type Command, getChannel } from './command';
import type { Computer, LockState } from './computer';
import { toLockState } from './lockState';
import type { ComputerMap } from './scope';
import {
  isFailed,
  isPending,
  type PollTiming,
  reconcileTrackedAction,
  type TrackedAction,
  type TrackedStatus,
} from './trackedAction';

/** At most one action for each channel, oldest first. */
export type TrackedActions = readonly TrackedAction[];

/** By `serverComputerId`. Updates keep the identity of unchanged entries, so tiles can be memoized. */
export type Tracking = ReadonlyMap<string, TrackedActions>;

const NO_ACTIONS: TrackedActions = [];

export function getTrackedActions(tracking: Tracking, computerId: string): TrackedActions {
  return tracking.get(computerId) ?? NO_ACTIONS;
}

export function findTrackedAction(
  tracking: Tracking,
  computerId: string,
  channel: Channel,
): TrackedAction | undefined {
  return tracking.get(computerId)?.find(({ action }) => getChannel(action) === channel);
}

/** The channels on which at least one of `computers` awaits a confirmation. */
export function getPendingChannels(
  tracking: Tracking,
  computers: readonly Computer[],
): Set<Channel> {
  const channels = new Set<Channel>();
  for (const { serverComputerId } of computers) {
    for (const tracked of getTrackedActions(tracking, serverComputerId)) {
      if (isPending(tracked)) channels.add(getChannel(tracked.action));
    }
  }
  return channels;
}

export function trackRequest(
  tracking: Tracking,
  { action, targets }: Command,
  { batchId, sentAt, computers }: { batchId: number; sentAt: number; computers: ComputerMap },
): Tracking {
  const nextTracking = new Map(tracking);
  for (const target of targets) {
    const id = target.serverComputerId;
    const computer = computers.get(id) ?? target;
    const replaced = findTrackedAction(tracking, id, getChannel(action));
    const tracked: TrackedAction = {
      batchId,
      action,
      status: 'sending',
      sentAt,
      respondedAt: null,
      previousComputer: computer,
      previousLockState: getEffectiveLockState(action, computer, replaced),
      isRepetition: repeatsLock(action, replaced),
      hasGoneOffline: false,
      isOverridden: false,
    };
    const otherActions = getTrackedActions(tracking, id).filter((other) => other !== replaced);
    nextTracking.set(id, [...otherActions, tracked]);
  }
  return nextTracking;
}

/** `response` holds the failed ids. A request that certainly did not run restores `trackingBefore`. */
export function trackResponse(
  tracking: Tracking,
  { action, targets }: Command,
  context: {
    response: ApiResult<ReadonlySet<string>>;
    respondedAt: number;
    trackingBefore: Tracking;
  },
): Tracking {
  const { response, respondedAt, trackingBefore } = context;
  const channel = getChannel(action);
  const nextTracking = new Map(tracking);
  for (const { serverComputerId: id } of targets) {
    const sent = findTrackedAction(tracking, id, channel);
    if (sent === undefined) continue;

    const status = getResponseStatus(response, id);
    // A computer that accepts a command responds again, which ends its earlier failure marks.
    const otherActions = getTrackedActions(tracking, id).filter(
      (other) =>
        other !== sent &&
        !(status === 'accepted' && isFailed(other) && other.batchId < sent.batchId),
    );
    const tracked = status
      ? { ...sent, status, respondedAt }
      : findTrackedAction(trackingBefore, id, channel);
    nextTracking.set(id, tracked ? [...otherActions, tracked] : otherActions);
  }
  return nextTracking;
}

/** Returns `tracking` itself if the poll changes nothing. */
export function trackPoll(tracking: Tracking, computers: ComputerMap, poll: PollTiming): Tracking {
  const nextTracking = new Map<string, TrackedActions>();
  let hasChanged = false;
  for (const [id, actions] of tracking) {
    const computer = computers.get(id);
    if (computer === undefined) {
      hasChanged = true;
      continue;
    }
    const nextActions = actions.map((tracked) => reconcileTrackedAction(tracked, computer, poll));
    const isEqual = nextActions.every((tracked, index) => tracked === actions[index]);
    nextTracking.set(id, isEqual ? actions : nextActions);
    hasChanged ||= !isEqual;
  }
  return hasChanged ? nextTracking : tracking;
}

function getResponseStatus(
  response: ApiResult<ReadonlySet<string>>,
  computerId: string,
): TrackedStatus | null {
  if (response.ok) return response.value.has(computerId) ? 'rejected' : 'accepted';
  return isOutcomeUnknown(response.error) ? 'unconfirmed' : null;
}

function repeatsLock(action: Action, replaced: TrackedAction | undefined): boolean {
  if (action.type !== 'lock' || replaced?.action.type !== 'lock') return false;
  return replaced.action.enabled === action.enabled && !isFailed(replaced);
}

/** An accepted command counts even before a poll shows it. */
function getEffectiveLockState(
  action: Action,
  computer: Computer,
  replaced: TrackedAction | undefined,
): LockState {
  if (action.type !== 'lock') return 'unknown';
  return replaced?.status === 'accepted' && replaced.action.type === 'lock'
    ? toLockState(replaced.action.enabled)
    : computer.locks[action.lock];
}
