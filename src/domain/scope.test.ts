import * as fc from 'fast-check';

import { buildComputer, getComputerIds, toComputerMap } from '../../test/helpers/domainFixtures';
import { resolveScope } from './scope';

const OPTIONS = { seed: 20270111, numRuns: 300 };

const computerId = fc.constantFrom(...'abcdefgh');
const room = fc
  .uniqueArray(fc.record({ name: computerId, isTeacher: fc.boolean(), online: fc.boolean() }), {
    selector: ({ name }) => name,
  })
  .map((fields) => fields.map(buildComputer));
/** May name computers that have left the room. */
const selection = fc.uniqueArray(computerId, { minLength: 1 });

test('a selection is exactly its computers that are in the room, teacher computers included', () => {
  const property = fc.property(room, selection, fc.boolean(), (computers, ids, excludeTeacher) => {
    const scope = resolveScope(toComputerMap(computers), new Set(ids), excludeTeacher);

    expect(scope.kind).toBe('selection');
    expect(getComputerIds(scope.computers)).toEqual(
      getComputerIds(computers).filter((id) => ids.includes(id)),
    );
  });

  fc.assert(property, OPTIONS);
});

test('no selection is every pupil computer while excludeTeacher is on', () => {
  const property = fc.property(room, (computers) => {
    expect(resolveScope(toComputerMap(computers), new Set(), true)).toEqual({
      kind: 'room',
      computers: computers.filter(({ isTeacher }) => !isTeacher),
    });
  });

  fc.assert(property, OPTIONS);
});

test('no selection is every computer while excludeTeacher is off', () => {
  const property = fc.property(room, (computers) => {
    expect(resolveScope(toComputerMap(computers), new Set(), false)).toEqual({
      kind: 'room',
      computers,
    });
  });

  fc.assert(property, OPTIONS);
});
