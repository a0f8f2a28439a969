import { buildComputer, getComputerIds } from '../../test/helpers/domainFixtures';
import { EMPTY_COMPUTER_LIST, mergeComputerList } from './computerList';

function buildComputers(firstFields = {}) {
  return [
    buildComputer({ id: 'a', name: 'PC1', ...firstFields }),
    buildComputer({ id: 'b', name: 'PC2' }),
  ];
}

const list = mergeComputerList(EMPTY_COMPUTER_LIST, buildComputers());

test('an unchanged poll in another order keeps the identity of the computers and tiles', () => {
  const merged = mergeComputerList(list, buildComputers().reverse());

  expect(merged.computers).toBe(list.computers);
  expect(merged.tiles).toBe(list.tiles);
});

test('an unchanged poll with equal names keeps the identity of the computers', () => {
  const numberedList = mergeComputerList(EMPTY_COMPUTER_LIST, buildComputers({ name: 'PC2' }));

  const merged = mergeComputerList(numberedList, buildComputers({ name: 'PC2' }).reverse());

  expect(merged.computers).toBe(numberedList.computers);
});

test.each([
  { online: false },
  { loggedInUser: 'pupil.01' },
  { mac: null },
  { locks: { usb: 'on' } },
])('a change of %j replaces that computer only', (fields) => {
  const polledComputers = buildComputers(fields);

  const merged = mergeComputerList(list, polledComputers);

  expect(merged.computers.get('a')).toEqual(polledComputers[0]);
  expect(merged.computers.get('b')).toBe(list.computers.get('b'));
  expect(merged.tiles).toBe(list.tiles);
});

test('a renamed computer moves to its new index', () => {
  const merged = mergeComputerList(list, buildComputers({ name: 'PC3' }));

  expect(merged.tiles).toEqual([
    { computerId: 'b', label: 'PC2' },
    { computerId: 'a', label: 'PC3' },
  ]);
});

test('a computer that is replaced by another of the same name leaves the list', () => {
  const merged = mergeComputerList(list, buildComputers({ id: 'c' }));

  expect(getComputerIds(merged.computers.values())).toEqual(['c', 'b']);
});
