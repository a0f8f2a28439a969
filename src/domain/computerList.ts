import { type Computer, LOCK_KINDS } from './computer';
import { sortComputers } from './naturalOrder';
import type { ComputerMap } from './scope';
import { createTileLabels, numberDuplicates, type TileLabel } from './tileLabels';

export interface ComputerList {
  computers: ComputerMap;
  /** In display order. Changes only when computers are added, removed or renamed. */
  tiles: TileLabel[];
}

export const EMPTY_COMPUTER_LIST: ComputerList = { computers: new Map(), tiles: [] };

/** Keeps the identity of everything that `polledComputers` leaves unchanged. */
export function mergeComputerList(
  { computers, tiles }: ComputerList,
  polledComputers: readonly Computer[],
): ComputerList {
  const changedComputers = numberEqualNames(polledComputers).filter(
    (computer) => !hasEqualState(computers.get(computer.serverComputerId), computer),
  );
  const hasEqualLayout =
    polledComputers.length === computers.size &&
    changedComputers.every((computer) =>
      hasEqualPosition(computers.get(computer.serverComputerId), computer),
    );

  if (!hasEqualLayout) {
    const sortedComputers = sortComputers(polledComputers);
    return {
      computers: new Map(numberEqualNames(sortedComputers).map(toMapEntry)),
      tiles: createTileLabels(sortedComputers),
    };
  }
  if (changedComputers.length === 0) return { computers, tiles };
  return { computers: new Map([...computers, ...changedComputers.map(toMapEntry)]), tiles };
}

/** Confirmations, notices and screen readers identify a computer by its name alone. */
function numberEqualNames(computers: readonly Computer[]): readonly Computer[] {
  if (new Set(computers.map(({ name }) => name)).size === computers.length) return computers;
  const sortedComputers = sortComputers(computers);
  const names = numberDuplicates(sortedComputers.map(({ name }) => name));
  return sortedComputers.map((computer, index) => ({
    ...computer,
    name: names[index] ?? computer.name,
  }));
}

function toMapEntry(computer: Computer): [string, Computer] {
  return [computer.serverComputerId, computer];
}

function hasEqualPosition(known: Computer | undefined, polled: Computer): known is Computer {
  return known?.name === polled.name && known.isTeacher === polled.isTeacher;
}

function hasEqualState(known: Computer | undefined, polled: Computer): boolean {
  return (
    hasEqualPosition(known, polled) &&
    known.online === polled.online &&
    known.loggedInUser === polled.loggedInUser &&
    known.mac === polled.mac &&
    LOCK_KINDS.every((lock) => known.locks[lock] === polled.locks[lock])
  );
}
