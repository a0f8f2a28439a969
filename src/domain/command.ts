import type { Computer, LockKind, PowerAction } from './computer';
import type { Scope, ScopeKind } from './scope';

export type Action =
  { type: 'lock'; lock: LockKind; enabled: boolean } | { type: 'power'; power: PowerAction };

/** Actions on the same channel replace each other; others are independent. */
export type Channel = LockKind | 'power';

/** One request. Its targets are fixed when it is created. */
export interface Command {
  action: Action;
  scope: ScopeKind;
  targets: Computer[];
  /** Wake only: computers in scope that are off and have no MAC address. */
  skippedCount: number;
  /** Wake only: computers in scope that are on. */
  alreadyOnCount: number;
}

export function getChannel(action: Action): Channel {
  return action.type === 'lock' ? action.lock : 'power';
}

export function isPowerAction(action: Action, power: PowerAction): boolean {
  return action.type === 'power' && action.power === power;
}

export function createLockCommand(scope: Scope, lock: LockKind, enabled: boolean): Command {
  return {
    action: { type: 'lock', lock, enabled },
    scope: scope.kind,
    targets: scope.computers,
    skippedCount: 0,
    alreadyOnCount: 0,
  };
}

export function createPowerCommand(scope: Scope, power: PowerAction): Command {
  const action: Action = { type: 'power', power };
  const onlineComputers = scope.computers.filter(({ online }) => online);
  if (power !== 'wake') {
    return {
      action,
      scope: scope.kind,
      targets: onlineComputers,
      skippedCount: 0,
      alreadyOnCount: 0,
    };
  }
  const targets = scope.computers.filter(({ online, mac }) => !online && mac !== null);
  return {
    action,
    scope: scope.kind,
    targets,
    skippedCount: scope.computers.length - onlineComputers.length - targets.length,
    alreadyOnCount: onlineComputers.length,
  };
}

/** The same action for some of `command`'s targets; a subset no longer counts as the room. */
export function narrowCommand(command: Command, targets: Computer[]): Command {
  if (targets.length === command.targets.length) return { ...command, targets };
  return { ...command, scope: 'selection', targets, skippedCount: 0, alreadyOnCount: 0 };
}

export function hasTargets(command: Command): boolean {
  return command.targets.length > 0;
}

export function requiresConfirmation({ action }: Command, confirmPower: boolean): boolean {
  if (action.type === 'lock' || action.power === 'wake') return false;
  return action.power !== 'restart' || confirmPower;
}
