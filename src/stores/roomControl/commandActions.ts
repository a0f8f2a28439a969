import { type Batch, type BatchKind, getBatchReport } from '@/domain/batch';
import {
  type Command,
  createLockCommand,
  createPowerCommand,
  hasTargets,
  requiresConfirmation,
} from '@/domain/command';
import type { Computer, LockKind, PowerAction } from '@/domain/computer';
import { getAggregateLockState } from '@/domain/lockState';
import { createRelockCommands } from '@/domain/lostLocks';
import { createPresetCommands, type PresetKind } from '@/domain/presets';
import { resolveRoomScope, resolveScope, type Scope } from '@/domain/scope';
import type { Settings } from '@/domain/settings';
import { createUndoCommands, removeUndoneLocks } from '@/domain/undo';

import { createBatchSender } from './batchSender';
import type { Poller } from './poller';
import type { BatchRequest, Notice, RoomDependencies, RoomStore } from './roomState';

export interface CommandActions {
  toggleLock(lock: LockKind): void;
  setLock(lock: LockKind, enabled: boolean): void;
  applyPreset(preset: PresetKind): void;
  requestPowerAction(power: PowerAction): void;
  /** Applies to the whole room, whatever is selected. */
  endLesson(power: PowerAction | null): void;
  restoreLostLocks(computers: Computer[]): void;
  retryBatch(batch: Batch): void;
  undoBatch(batch: Batch): Promise<void>;
  acceptConfirmation(): void;
  cancelConfirmation(): void;
}

/** Turns the user's choices into commands for the current scope. */
export function createCommandActions(
  store: RoomStore,
  poller: Poller,
  dependencies: RoomDependencies,
): CommandActions {
  const sendBatch = createBatchSender(store, poller, dependencies);
  const getSettings = (): Settings => dependencies.settings.getState().settings;

  function getScope(): Scope {
    const { computers, selectedIds } = store.getState();
    return resolveScope(computers, selectedIds, getSettings().excludeTeacher);
  }

  function submitBatch(request: BatchRequest): void {
    const [firstCommand] = request.commands;
    const commands = request.commands.filter(hasTargets);
    // A command that timed out may have run, so a repeated restart always asks.
    const confirmPower = getSettings().confirmPower || request.retriedBatch !== undefined;

    if (commands.length === 0) {
      if (firstCommand) store.setState({ notice: { type: 'noTargets', command: firstCommand } });
    } else if (commands.some((command) => requiresConfirmation(command, confirmPower))) {
      store.setState({ confirmation: { ...request, commands } });
    } else {
      void sendBatch({ ...request, commands });
    }
  }

  function submitForScope(kind: BatchKind, createCommands: (scope: Scope) => Command[]): void {
    const scope = getScope();
    if (scope.kind === 'selection' && scope.computers.length === 0) {
      store.setState({ notice: { type: 'computersGone' } });
    } else {
      submitBatch({ kind, commands: createCommands(scope) });
    }
  }

  function setLock(lock: LockKind, enabled: boolean): void {
    submitForScope('single', (scope) => [createLockCommand(scope, lock, enabled)]);
  }

  return {
    setLock,

    toggleLock(lock) {
      if (store.getState().sendingChannels.includes(lock)) return;
      setLock(lock, getAggregateLockState(getScope().computers, lock).state !== 'on');
    },

    applyPreset: (preset) => submitForScope(preset, (scope) => createPresetCommands(scope, preset)),

    requestPowerAction: (power) =>
      submitForScope('single', (scope) => [createPowerCommand(scope, power)]),

    endLesson(power) {
      const scope = resolveRoomScope(store.getState().computers, getSettings().excludeTeacher);
      const commands = createPresetCommands(scope, 'releaseAll');
      if (power) commands.push(createPowerCommand(scope, power));
      submitBatch({ kind: 'endLesson', commands });
    },

    restoreLostLocks(computers) {
      const commands = createRelockCommands(computers, store.getState().tracking);
      submitBatch({ kind: 'relock', commands });
    },

    retryBatch(batch) {
      const { tracking, computers } = store.getState();
      const { retryCommands } = getBatchReport(batch, tracking, computers);
      submitBatch({ kind: batch.kind, commands: retryCommands, retriedBatch: batch });
    },

    async undoBatch(batch) {
      // Only the current state shows whether someone else has changed a lock since.
      const checkNotice: Notice = { type: 'undoCheck', batch, error: null };
      store.setState({ notice: checkNotice });
      const hasPolled = await poller.pollNow();

      const { notice, pollError, tracking, computers } = store.getState();
      if (!hasPolled || pollError) {
        const error = pollError ?? { kind: 'connectionLost' };
        store.setState({ notice: { ...checkNotice, error } });
        return;
      }
      const commands = createUndoCommands(batch, tracking);
      store.setState({ tracking: removeUndoneLocks(batch, tracking, computers) });
      if (commands.length > 0) submitBatch({ kind: 'undo', commands });
      else if (notice === checkNotice) store.setState({ notice: { type: 'nothingToUndo' } });
    },

    acceptConfirmation() {
      const { confirmation } = store.getState();
      store.setState({ confirmation: null });
      if (confirmation) void sendBatch(confirmation);
    },

    cancelConfirmation: () => store.setState({ confirmation: null }),
  };
}
