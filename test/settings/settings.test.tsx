import { screen } from '@testing-library/react-native';

import { relaunchApp } from '../helpers/connections';
import { launchInRoomPicker, PUPIL_IDS, ROOM_NAME } from '../helpers/environment';
import { pressButton, pressElement, pressToggle } from '../helpers/interactions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const EXCLUDE_TEACHER = 'Exclude teacher computer';
const CONFIRM_POWER = 'Confirm power actions';

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

async function launchInSettings() {
  const environment = await launchInRoomPicker();
  await pressButton('Settings');
  return environment;
}

async function turnOffAndOpenRoom(name: string) {
  await pressElement(getSwitch(name));
  await pressButton('Back');
  await pressButton(ROOM_NAME);
}

test('the defaults are the system language and both switches on', async () => {
  await launchInSettings();

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(getSwitch(EXCLUDE_TEACHER)).toBeChecked();
  expect(getSwitch(CONFIRM_POWER)).toBeChecked();
});

test('the app version is shown', async () => {
  await launchInSettings();

  expect(screen.getByText('Raumpult 1.2.3')).toBeOnTheScreen();
});

test.each([EXCLUDE_TEACHER, CONFIRM_POWER])('%s stays off after a relaunch', async (name) => {
  const { device } = await launchInSettings();
  await pressElement(getSwitch(name));

  await relaunchApp(device);
  await pressButton('Settings');

  expect(getSwitch(name)).not.toBeChecked();
});

test('without the exclusion a room command includes the teacher computer', async () => {
  const { server } = await launchInSettings();
  await turnOffAndOpenRoom(EXCLUDE_TEACHER);

  await pressToggle('Internet');

  expect(server.executedCommands).toMatchObject([{ computerIds: ['Teacher', ...PUPIL_IDS] }]);
});

test.each([
  ['Restart', 1],
  ['Shut down', 0],
  ['Log off', 0],
])('with confirmation off, choosing %s sends %i commands', async (action, commandCount) => {
  const { server } = await launchInSettings();
  await turnOffAndOpenRoom(CONFIRM_POWER);

  await pressButton('Power');
  await pressButton(action);

  expect(server.executedCommands).toHaveLength(commandCount);
});

test('a setting that cannot be stored is reverted with a message', async () => {
  const { device } = await launchInSettings();
  device.sql.failingStatements = /INTO settings/;

  await pressElement(getSwitch(EXCLUDE_TEACHER));

  expect(getSwitch(EXCLUDE_TEACHER)).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save on this phone/);
});
