import type { ApiError } from './apiResult';
import {
  type Channel,
  type Command,
  createPowerCommand,
  getChannel,
  hasTargets,
  narrowCommand,
} from './command';
import type { Computer } from './computer';
import type { PresetKind } from './presets';
import type { ComputerMap } from './scope';
import { isFailed, isPending } from './trackedAction';
import { findTrackedAction, type Tracking } from './tracking';

export type BatchKind = 'single' | PresetKind | 'undo' | 'relock' | 'endLesson';

/** The commands of one tap, at most one for each channel. A retry continues the same batch. */
export interface Batch {
  id: number;
  kind: BatchKind;
  commands: Command[];
  /** The requests that failed as a whole. */
  errors: Partial<Record<Channel, ApiError>>;
  hasLogError: boolean;
}

export interface BatchReport {
  status: 'pending' | 'done' | 'failed';
  targetCount: number;
  doneCount: number;
  /** Targets that are off, so that a screen, input or USB lock has no effect on them. */
  offlineCount: number;
  failedComputers: Computer[];
  retryCommands: Command[];
  error: ApiError | null;
}

type TargetOutcome = 'done' | 'offline' | 'pending' | 'failed';

/** A computer's outcome in a batch is the most severe one of its commands. */
const SEVERITY: Record<TargetOutcome, number> = { done: 0, offline: 1, pending: 2, failed: 3 };

export function hasChannel(batch: Batch, channel: Channel): boolean {
  return batch.commands.some(({ action }) => getChannel(action) === channel);
}

/** Derived from the tracked state, so a late confirmation or failure changes the report. */
export function getBatchReport(
  batch: Batch,
  tracking: Tracking,
  computers: ComputerMap,
): BatchReport {
  const outcomes = new Map<string, TargetOutcome>();
  const retryCommands: Command[] = [];
  let error: ApiError | null = null;
  let hasPendingTarget = false;

  for (const command of batch.commands) {
    const failedTargets: Computer[] = [];
    for (const { serverComputerId: id } of command.targets) {
      const computer = computers.get(id);
      if (computer === undefined) continue;
      const outcome = getTargetOutcome(batch, command, computer, tracking);
      if (SEVERITY[outcome] >= SEVERITY[outcomes.get(id) ?? 'done']) outcomes.set(id, outcome);
      if (outcome === 'failed') failedTargets.push(computer);
      hasPendingTarget ||= outcome === 'pending';
    }
    if (failedTargets.length > 0) {
      retryCommands.push(createRetryCommand(command, failedTargets));
      error ??= batch.errors[getChannel(command.action)] ?? null;
    }
  }

  const filterComputers = (outcome: TargetOutcome): Computer[] =>
    [...computers.values()].filter(
      ({ serverComputerId }) => outcomes.get(serverComputerId) === outcome,
    );
  const unfailedStatus = hasPendingTarget ? 'pending' : 'done';
  return {
    status: retryCommands.length > 0 ? 'failed' : unfailedStatus,
    targetCount: outcomes.size,
    doneCount: filterComputers('done').length,
    offlineCount: filterComputers('offline').length,
    failedComputers: filterComputers('failed'),
    retryCommands: retryCommands.filter(hasTargets),
    error,
  };
}

/** The target rules of a power action apply again, since a computer may be on or off by now. */
function createRetryCommand(command: Command, failedTargets: Computer[]): Command {
  const { action, scope } = command;
  if (action.type === 'lock') return narrowCommand(command, failedTargets);
  const { targets } = createPowerCommand({ kind: scope, computers: failedTargets }, action.power);
  return narrowCommand(command, targets);
}

function getTargetOutcome(
  batch: Batch,
  { action }: Command,
  computer: Computer,
  tracking: Tracking,
): TargetOutcome {
  const channel = getChannel(action);
  const tracked = findTrackedAction(tracking, computer.serverComputerId, channel);
  if (tracked === undefined || tracked.batchId < batch.id) {
    return batch.errors[channel] ? 'failed' : 'done';
  }
  if (tracked.batchId > batch.id) return 'done';
  if (isFailed(tracked)) return 'failed';
  if (isPending(tracked)) return 'pending';
  const isIneffective =
    action.type === 'lock' &&
    action.enabled &&
    !computer.online &&
    computer.locks[action.lock] === 'unknown';
  return isIneffective ? 'offline' : 'done';
}
