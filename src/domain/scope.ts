import type { Computer } from './computer';

export type ScopeKind = 'room' | 'selection';

export interface Scope {
  kind: ScopeKind;
  computers: Computer[];
}

/** A room's computers by `serverComputerId`, in display order. */
export type ComputerMap = ReadonlyMap<string, Computer>;

export function resolveRoomScope(computers: ComputerMap, excludeTeacher: boolean): Scope {
  return {
    kind: 'room',
    computers: [...computers.values()].filter(({ isTeacher }) => !(excludeTeacher && isTeacher)),
  };
}

/** A selection whose computers have all left the room is empty; it never widens to the room. */
export function resolveScope(
  computers: ComputerMap,
  selectedIds: ReadonlySet<string>,
  excludeTeacher: boolean,
): Scope {
  if (selectedIds.size === 0) return resolveRoomScope(computers, excludeTeacher);
  return {
    kind: 'selection',
    computers: [...computers.values()].filter(({ serverComputerId }) =>
      selectedIds.has(serverComputerId),
    ),
  };
}
