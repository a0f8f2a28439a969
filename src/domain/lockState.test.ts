import { buildComputer } from '../../test/helpers/domainFixtures';
import { getAggregateLockState } from './lockState';

test.each([
  { values: [], state: 'unknown', lockedCount: 0 },
  { values: ['unknown', 'unknown'], state: 'unknown', lockedCount: 0 },
  { values: ['off', 'unknown'], state: 'off', lockedCount: 0 },
  { values: ['on', 'unknown'], state: 'on', lockedCount: 1 },
  { values: ['on', 'unknown', 'off', 'on'], state: 'mixed', lockedCount: 2 },
])('$values aggregate to $state', ({ values, state, lockedCount }) => {
  const computers = values.map((usb) => buildComputer({ name: 'PC', locks: { usb } }));

  expect(getAggregateLockState(computers, 'usb')).toEqual({ state, lockedCount });
});
