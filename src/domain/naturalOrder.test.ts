import * as fc from 'fast-check';

import { buildComputer, getComputerIds } from '../../test/helpers/domainFixtures';
import { sortComputers } from './naturalOrder';

const SORTED_COMPUTERS = [
  { name: 'Teacher', isTeacher: true },
  { name: 'Whiteboard', isTeacher: true },
  { name: 'Äquator' },
  { name: 'pc1' },
  { name: 'PC2', id: 'a' },
  { name: 'PC2', id: 'b' },
  { name: 'PC10' },
].map(buildComputer);

test('the order of computers does not depend on the order that the server sends', () => {
  const permutation = fc.shuffledSubarray(SORTED_COMPUTERS, { minLength: SORTED_COMPUTERS.length });
  const property = fc.property(permutation, (computers) => {
    expect(getComputerIds(sortComputers(computers))).toEqual(getComputerIds(SORTED_COMPUTERS));
  });

  fc.assert(property, { seed: 20270111 });
});
