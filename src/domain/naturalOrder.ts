import type { Computer } from './computer';
import type { Room } from './room';

const { compare } = new Intl.Collator('de', { numeric: true });

/** Teacher computers first, then PC2 before PC10. The id keeps equal names in a stable order. */
export function sortComputers(computers: readonly Computer[]): Computer[] {
  return [...computers].sort(
    (first, second) =>
      Number(second.isTeacher) - Number(first.isTeacher) ||
      compare(first.name, second.name) ||
      (first.serverComputerId < second.serverComputerId ? -1 : 1),
  );
}

/** By building, then by name; rooms without a building come last. */
export function sortRooms(rooms: readonly Room[]): Room[] {
  return [...rooms].sort(
    (first, second) =>
      Number(first.building === null) - Number(second.building === null) ||
      compare(first.building ?? '', second.building ?? '') ||
      compare(first.name, second.name) ||
      (first.serverRoomId < second.serverRoomId ? -1 : 1),
  );
}
