import { buildComputer, getComputerIds } from '../../test/helpers/domainFixtures';
import { createPowerCommand, narrowCommand } from './command';

const scope = {
  kind: 'room',
  computers: [
    buildComputer({ name: 'on' }),
    buildComputer({ name: 'on without MAC', mac: null }),
    buildComputer({ name: 'off 1', online: false }),
    buildComputer({ name: 'off 2', online: false }),
    buildComputer({ name: 'off without MAC', online: false, mac: null }),
  ],
};

test('Wake counts a running computer without a MAC address as already on, not as skipped', () => {
  expect(createPowerCommand(scope, 'wake')).toMatchObject({ skippedCount: 1, alreadyOnCount: 2 });
});

test.each(['shutdown', 'restart', 'logoff'])('%s needs no MAC address', (power) => {
  const { targets } = createPowerCommand(scope, power);

  expect(getComputerIds(targets)).toEqual(['on', 'on without MAC']);
});

test('a command for some of the targets is a selection without exclusions', () => {
  const command = createPowerCommand(scope, 'wake');

  expect(narrowCommand(command, command.targets.slice(1))).toMatchObject({
    scope: 'selection',
    skippedCount: 0,
    alreadyOnCount: 0,
  });
});

test('a command for all of the targets keeps its scope and exclusions', () => {
  const command = createPowerCommand(scope, 'wake');

  expect(narrowCommand(command, [...command.targets])).toEqual(command);
});
