import type { Computer } from '@/domain/computer';

import { createComputer } from '../../dev/fakeServer/school';

/** A domain Computer with the defaults of the fake server's createComputer. */
export function buildComputer(fields: Parameters<typeof createComputer>[0]): Computer {
  const { id, ...computer } = createComputer(fields);
  return { serverComputerId: id, ...computer };
}

export function toComputerMap(computers: Computer[]) {
  return new Map(computers.map((computer) => [computer.serverComputerId, computer]));
}

export function getComputerIds(computers: Iterable<Computer>) {
  return [...computers].map(({ serverComputerId }) => serverComputerId);
}
