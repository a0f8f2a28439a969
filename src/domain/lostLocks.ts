import { type Command, createLockCommand, hasTargets } from './command';
import { type Computer, LOCK_KINDS, type LockKind } from './computer';
import type { ComputerMap } from './scope';
import type { TrackedAction } from './trackedAction';
import { getTrackedActions, type TrackedActions, type Tracking } from './tracking';

/** The locks that this phone turned on and that the running `computer` does not have. */
export function getLostLocks(computer: Computer, actions: TrackedActions): LockKind[] {
  return actions.flatMap((tracked) => getLostLock(computer, tracked) ?? []);
}

export function findComputersWithLostLocks(computers: ComputerMap, tracking: Tracking): Computer[] {
  return [...computers.values()].filter(
    (computer) =>
      getLostLocks(computer, getTrackedActions(tracking, computer.serverComputerId)).length > 0,
  );
}

export function createRelockCommands(computers: Computer[], tracking: Tracking): Command[] {
  return LOCK_KINDS.map((lock) => {
    const targets = computers.filter((computer) =>
      getLostLocks(computer, getTrackedActions(tracking, computer.serverComputerId)).includes(lock),
    );
    return createLockCommand({ kind: 'selection', computers: targets }, lock, true);
  }).filter(hasTargets);
}

export function removeLostLocks(computers: ComputerMap, tracking: Tracking): Tracking {
  const nextTracking = new Map(tracking);
  for (const computer of findComputersWithLostLocks(computers, tracking)) {
    const actions = getTrackedActions(tracking, computer.serverComputerId);
    nextTracking.set(
      computer.serverComputerId,
      actions.filter((tracked) => getLostLock(computer, tracked) === null),
    );
  }
  return nextTracking;
}

function getLostLock(computer: Computer, { action, status }: TrackedAction): LockKind | null {
  if (action.type !== 'lock' || !action.enabled || status !== 'confirmed') return null;
  return computer.online && computer.locks[action.lock] === 'off' ? action.lock : null;
}
