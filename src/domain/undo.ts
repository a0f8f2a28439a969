import type { Batch } from './batch';
import { type Command, hasTargets, narrowCommand } from './command';
import { toLockState } from './lockState';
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
