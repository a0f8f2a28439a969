import type { Computer, LockKind, LockState } from './computer';

export interface AggregateLockState {
  state: LockState | 'mixed';
  lockedCount: number;
}

/** Ignores `unknown` values, unless there are no others. */
export function getAggregateLockState(
  computers: readonly Computer[],
  lock: LockKind,
): AggregateLockState {
  const lockedCount = computers.filter(({ locks }) => locks[lock] === 'on').length;
  const hasUnlocked = computers.some(({ locks }) => locks[lock] === 'off');
  if (lockedCount > 0) return { state: hasUnlocked ? 'mixed' : 'on', lockedCount };
  return { state: hasUnlocked ? 'off' : 'unknown', lockedCount };
}

export function toLockState(enabled: boolean): 'on' | 'off' {
  return enabled ? 'on' : 'off';
}
