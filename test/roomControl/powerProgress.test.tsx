import { screen } from '@testing-library/react-native';

import { ROOM_ID } from '../helpers/environment';
import { getTile } from '../helpers/interactions';
import {
  choosePowerAction,
  confirmPowerAction,
  createLab,
  getAlert,
  getCommandBodies,
  launchInLab,
  POLL_INTERVAL_MS,
  rebootComputer,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const WAKE_TIMEOUT_MS = 120_000;
const LAB_WITH_COMPUTER_OFF = createLab({ 'PC 01': { online: false } });

test('a woken computer shows "Starting" while it is off', async () => {
  await launchInLab({ room: LAB_WITH_COMPUTER_OFF, powerDelayMs: 40_000 });

  await choosePowerAction('Wake');
  await advanceTime(39_000);

  expect(getTile('PC 01')).toHaveTextContent(/Starting/);
});

test('"Starting" ends when the server reports the computer as on', async () => {
  await launchInLab({ room: LAB_WITH_COMPUTER_OFF });

  await choosePowerAction('Wake');
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, Not logged in');
  expect(getAlert('Woken')).toHaveTextContent(/1 computer/);
});

test.each([
  { name: 'Shut down', progress: /Shutting down/ },
  { name: 'Restart', progress: /Restarting/ },
  { name: 'Log off', progress: /Logging off/ },
])('$name shows its progress until the server confirms it', async ({ name, progress }) => {
  await launchInLab({ lockDelayMs: 5000, powerDelayMs: 5000 });

  await confirmPowerAction(name);
  await advanceTime(4000);

  expect(getTile('PC 01')).toHaveTextContent(progress);
});

test.each([
  { name: 'Shut down', label: 'PC 01, Off', result: 'Shut down3 computers' },
  { name: 'Restart', label: 'PC 01, Not logged in', result: 'Restarted3 computers' },
  { name: 'Log off', label: 'PC 01, Not logged in', result: 'Logged off3 computers' },
])('$name ends with the reported state', async ({ name, label, result }) => {
  await launchInLab({ lockDelayMs: 5000, powerDelayMs: 5000 });

  await confirmPowerAction(name);
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 01')).toHaveAccessibleName(label);
  expect(screen.getByRole('alert')).toHaveTextContent(result);
});

test('a restart between two polls is confirmed by the ended user session', async () => {
  const { server } = await launchInLab({ faults: { ignoringComputerIds: ['PC 01'] } });
  await confirmPowerAction('Restart');
  await advanceTime(POLL_INTERVAL_MS);

  rebootComputer(server, 'PC 01');
  await advanceTime(WAKE_TIMEOUT_MS);

  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, Not logged in');
});

test('a restart that has no effect is flagged', async () => {
  await launchInLab({ faults: { ignoringComputerIds: ['PC 01'] } });

  await confirmPowerAction('Restart');
  await advanceTime(WAKE_TIMEOUT_MS + POLL_INTERVAL_MS);

  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01, Unconfirmed');
});

describe('a computer that ignores Wake', () => {
  const options = { room: LAB_WITH_COMPUTER_OFF, faults: { ignoringComputerIds: ['PC 01'] } };

  test('is not flagged before two minutes', async () => {
    await launchInLab(options);

    await choosePowerAction('Wake');
    await advanceTime(WAKE_TIMEOUT_MS - 1);

    expect(getTile('PC 01')).toHaveAccessibleName('PC 01, Off, Starting');
  });

  test('is flagged after two minutes, without a second request', async () => {
    const { server } = await launchInLab(options);

    await choosePowerAction('Wake');
    await advanceTime(WAKE_TIMEOUT_MS + POLL_INTERVAL_MS);

    expect(getTile('PC 01')).toHaveAccessibleName('PC 01, Off, Didn’t start');
    expect(getAlert(/Not on: PC 01/)).toBeOnTheScreen();
    expect(getCommandBodies(server)).toHaveLength(1);
  });

  test('loses the flag when it starts', async () => {
    const { server } = await launchInLab(options);
    await choosePowerAction('Wake');
    await advanceTime(WAKE_TIMEOUT_MS + POLL_INTERVAL_MS);

    server.updateComputer(ROOM_ID, 'PC 01', { online: true });
    await advanceTime(POLL_INTERVAL_MS);

    expect(getTile('PC 01')).toHaveAccessibleName('PC 01, Not logged in');
  });
});
