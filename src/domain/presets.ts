import { type Command, createLockCommand } from './command';
import { LOCK_KINDS, type LockKind } from './computer';
import type { Scope } from './scope';

export const PRESET_KINDS = ['attention', 'exam', 'releaseAll'] as const;
export type PresetKind = (typeof PRESET_KINDS)[number];

export const PRESETS: Record<PresetKind, { locks: LockKind[]; enabled: boolean }> = {
  attention: { locks: ['screen', 'input'], enabled: true },
  exam: { locks: ['internet', 'intranet', 'printer', 'usb'], enabled: true },
  // The web filter may be the school's youth protection, so only its own toggle changes it.
  releaseAll: { locks: LOCK_KINDS.filter((lock) => lock !== 'webFilter'), enabled: false },
};

export function createPresetCommands(scope: Scope, preset: PresetKind): Command[] {
  const { locks, enabled } = PRESETS[preset];
  return locks.map((lock) => createLockCommand(scope, lock, enabled));
}
