import type { LockKind, LockState } from '../../src/domain/computer';

/** A computer in the wire format. */
export interface FakeComputer {
  id: string;
  name: string;
  mac: string | null;
  isTeacher: boolean;
  online: boolean;
  loggedInUser: string | null;
  locks: Record<LockKind, LockState>;
}

export type ComputerUpdate = Partial<Omit<FakeComputer, 'locks'>> & {
  locks?: Partial<FakeComputer['locks']>;
};

// The computer itself enforces these three locks; the server enforces the other four.
const LOCAL_LOCKS_UNKNOWN = { screen: 'unknown', input: 'unknown', usb: 'unknown' } as const;
const LOCAL_LOCKS_OFF = { screen: 'off', input: 'off', usb: 'off' } as const;

/** Returns an updated copy. An offline computer has no user and unknown local locks. */
export function applyComputerUpdate(computer: FakeComputer, update: ComputerUpdate): FakeComputer {
  const baseLocks = computer.online ? computer.locks : { ...computer.locks, ...LOCAL_LOCKS_OFF };
  const updated = { ...computer, ...update, locks: { ...baseLocks, ...update.locks } };
  if (updated.online) return updated;
  return { ...updated, loggedInUser: null, locks: { ...updated.locks, ...LOCAL_LOCKS_UNKNOWN } };
}
