import type { Batch } from './batch';
import { type Command, hasTargets, narrowCommand } from './command';
import type { Computer } from './computer';
import { toLockState } from './lockState';
import type { ComputerMap } from './scope';
import { isPending, type TrackedAction } from './trackedAction';
import { findTrackedAction, type Tracking } from './tracking';

/**
 * Reverses the locks that `batch` changed. Left alone: a lock that already had the new state,
 * whose previous state was unknown, that failed, or that has been changed again since.
 */
export function createUndoCommands(batch: Batch, tracking: Tracking): Command[] {
  if (batch.kind === 'undo' || batch.kind === 'endLesson') return [];
  return batch.commands
    .flatMap((command) => {
      const { action } = command;
      if (action.type !== 'lock') return [];
      const targets = command.targets.filter(({ serverComputerId }) => {
        const tracked = findTrackedAction(tracking, serverComputerId, action.lock);
        return (
          tracked?.batchId === batch.id &&
          (tracked.status === 'accepted' || tracked.status === 'confirmed') &&
          !tracked.isOverridden &&
          tracked.previousLockState === toLockState(!action.enabled)
        );
      });
      return narrowCommand(
        { ...command, action: { ...action, enabled: !action.enabled } },
        targets,
      );
    })
    .filter(hasTargets);
}

/**
 * Stops tracking the locks of `batch` that are not on. Otherwise a computer that was off would be
 * flagged for a lock that the user has taken back.
 */
export function removeUndoneLocks(
  batch: Batch,
  tracking: Tracking,
  computers: ComputerMap,
): Tracking {
  const nextTracking = new Map(tracking);
  for (const [id, actions] of tracking) {
    const keptActions = actions.filter(
      (tracked) => tracked.batchId !== batch.id || !isUnappliedLock(tracked, computers.get(id)),
    );
    if (keptActions.length < actions.length) nextTracking.set(id, keptActions);
  }
  return nextTracking;
}

function isUnappliedLock(tracked: TrackedAction, computer: Computer | undefined): boolean {
  const { action, isRepetition } = tracked;
  if (action.type !== 'lock' || !action.enabled || isRepetition || isPending(tracked)) return false;
  return computer?.locks[action.lock] !== 'on';
}
