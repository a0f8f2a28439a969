import type { ApiError } from './apiResult';
import {
  type Action,
  type Channel,
  type Command,
  createPowerCommand,
  getChannel,
  hasTargets,
  narrowCommand,
} from './command';
import type { Computer, LockKind } from './computer';
import type { PresetKind } from './presets';
import type { ComputerMap } from './scope';
import { hasOppositeLockState, isFailed, isPending } from './trackedAction';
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
  /** `noEffect`: nothing failed, but no computer has the new state either. */
  status: 'pending' | 'done' | 'noEffect' | 'failed';
  targetCount: number;
  doneCount: number;
  /** Targets that are off, so that a screen, input or USB lock has no effect on them. */
  offlineCount: number;
  /** The locks that have no effect on those targets. */
  offlineLocks: LockKind[];
  failedComputers: Computer[];
  retryCommands: Command[];
  error: ApiError | null;
}

/** `reverted`: the computer has the opposite lock state again, after a restart or another command. */
type TargetOutcome = 'done' | 'reverted' | 'offline' | 'pending' | 'failed';

/** A computer's outcome in a batch is the most severe one of its commands. */
const SEVERITY: Record<TargetOutcome, number> = {
  done: 0,
  reverted: 1,
  offline: 2,
  pending: 3,
  failed: 4,
};

export function isBatchSending(batch: Batch, sendingChannels: readonly Channel[]): boolean {
  return batch.commands.some(({ action }) => sendingChannels.includes(getChannel(action)));
}

/** Derived from the tracked state, so a late confirmation or failure changes the report. */
export function getBatchReport(
  batch: Batch,
  tracking: Tracking,
  computers: ComputerMap,
): BatchReport {
  const outcomes = new Map<string, TargetOutcome>();
  const retryCommands: Command[] = [];
  const offlineLocks = new Set<LockKind>();
  let error: ApiError | null = null;

  for (const command of batch.commands) {
    const { action } = command;
    const failedTargets: Computer[] = [];
    for (const { serverComputerId: id } of command.targets) {
      const computer = computers.get(id);
      if (computer === undefined) continue;
      const outcome = getTargetOutcome(batch, action, computer, tracking);
      if (SEVERITY[outcome] >= SEVERITY[outcomes.get(id) ?? 'done']) outcomes.set(id, outcome);
      if (outcome === 'failed') failedTargets.push(computer);
      if (outcome === 'offline' && action.type === 'lock') offlineLocks.add(action.lock);
    }
    if (failedTargets.length > 0) {
      retryCommands.push(createRetryCommand(command, failedTargets));
      error ??= batch.errors[getChannel(action)] ?? null;
    }
  }

  const filterComputers = (outcome: TargetOutcome): Computer[] =>
    [...computers.values()].filter(
      ({ serverComputerId }) => outcomes.get(serverComputerId) === outcome,
    );
  return {
    status: getReportStatus(new Set(outcomes.values())),
    targetCount: outcomes.size,
    doneCount: filterComputers('done').length,
    offlineCount: filterComputers('offline').length,
    offlineLocks: [...offlineLocks],
    failedComputers: filterComputers('failed'),
    retryCommands: retryCommands.filter(hasTargets),
    error,
  };
}

function getReportStatus(outcomes: ReadonlySet<TargetOutcome>): BatchReport['status'] {
  if (outcomes.has('failed')) return 'failed';
  if (outcomes.has('pending')) return 'pending';
  return outcomes.has('done') ? 'done' : 'noEffect';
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
  action: Action,
  computer: Computer,
  tracking: Tracking,
): TargetOutcome {
  const channel = getChannel(action);
  const tracked = findTrackedAction(tracking, computer.serverComputerId, channel);
  if (tracked === undefined || tracked.batchId < batch.id) {
    if (batch.errors[channel]) return 'failed';
  } else if (tracked.batchId === batch.id) {
    if (isFailed(tracked)) return 'failed';
    if (isPending(tracked)) return 'pending';
    // The next class would find this lock, whoever has set it.
    if (batch.kind === 'endLesson' && hasOppositeLockState(action, computer)) return 'failed';
  }
  return getSettledOutcome(action, computer);
}

function getSettledOutcome(action: Action, computer: Computer): TargetOutcome {
  if (hasOppositeLockState(action, computer)) return 'reverted';
  const isIneffective =
    action.type === 'lock' &&
    action.enabled &&
    !computer.online &&
    computer.locks[action.lock] === 'unknown';
  return isIneffective ? 'offline' : 'done';
}
