import type { LockKind, PowerAction } from '../../src/domain/computer';
import type { ComputerUpdate, FakeComputer } from './computer';

export type Command = { roomId: string; computerIds: string[] } & (
  { lock: LockKind; enabled: boolean } | { action: PowerAction }
);

export interface CommandDelays {
  /** Time until a lock or a log-off takes effect. */
  lockDelayMs: number;
  /** Time until a computer has shut down, woken or restarted. */
  powerDelayMs: number;
}

export interface DelayedUpdate {
  delayMs: number;
  update: ComputerUpdate;
}

/** The fraction of `powerDelayMs` after which a restarting computer goes offline. */
const RESTART_OFFLINE_FRACTION = 0.2;

export function createLockUpdate(lock: LockKind, enabled: boolean): ComputerUpdate {
  return { locks: { [lock]: enabled ? 'on' : 'off' } };
}

export function canReceiveCommand(computer: FakeComputer, command: Command): boolean {
  if ('lock' in command || computer.online) return true;
  return command.action === 'wake' && Boolean(computer.mac);
}

/** Returns the state changes that `command` causes on each computer that receives it. */
export function getDelayedUpdates(
  command: Command,
  { lockDelayMs, powerDelayMs }: CommandDelays,
): DelayedUpdate[] {
  if ('lock' in command) {
    return [{ delayMs: lockDelayMs, update: createLockUpdate(command.lock, command.enabled) }];
  }
  switch (command.action) {
    case 'logoff':
      return [{ delayMs: lockDelayMs, update: { loggedInUser: null } }];
    case 'shutdown':
      return [{ delayMs: powerDelayMs, update: { online: false } }];
    case 'wake':
      return [{ delayMs: powerDelayMs, update: { online: true } }];
    case 'restart':
      return [
        { delayMs: powerDelayMs * RESTART_OFFLINE_FRACTION, update: { online: false } },
        { delayMs: powerDelayMs, update: { online: true } },
      ];
  }
}
