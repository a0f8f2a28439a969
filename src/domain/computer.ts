export const LOCK_KINDS = [
  'internet',
  'webFilter',
  'intranet',
  'printer',
  'screen',
  'input',
  'usb',
] as const;
export type LockKind = (typeof LOCK_KINDS)[number];

export type LockState = 'on' | 'off' | 'unknown';

export const POWER_ACTIONS = ['wake', 'logoff', 'restart', 'shutdown'] as const;
export type PowerAction = (typeof POWER_ACTIONS)[number];

/** Held in memory only, because `loggedInUser` is a pupil's name. */
export interface Computer {
  serverComputerId: string;
  name: string;
  mac: string | null;
  isTeacher: boolean;
  online: boolean;
  loggedInUser: string | null;
  locks: Record<LockKind, LockState>;
}
