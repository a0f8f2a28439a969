import { screen } from '@testing-library/react-native';

import { VIEWER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { PUPIL_IDS, ROOM_ID } from '../helpers/environment';
import { getToggle, pressButton, pressToggle } from '../helpers/interactions';
import {
  choosePowerAction,
  getAlert,
  getCommandBodies,
  getPollCount,
  launchInLab,
  queryButton,
  REQUEST_TIMEOUT_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const HANGING_LOCKS = { hang: true, onlyCalls: ['locks'] };
const BLOCK_INTERNET = { lock: 'internet', enabled: true, computerIds: PUPIL_IDS };

test('a forbidden command shows the reason and changes nothing', async () => {
  const { server } = await launchInLab({ account: VIEWER_ACCOUNT });

  await pressToggle('Internet');

  expect(getAlert('Not allowed for this account')).toHaveTextContent(
    /“Block internet” didn’t go through\.\sThe server says/,
  );
  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Allowed');
  expect(getToggle('Internet')).not.toBeBusy();
  expect(getCommandBodies(server)).toEqual([BLOCK_INTERNET]);
  expect(server.executedCommands).toEqual([]);
});

test('a command is pending until the timeout', async () => {
  await launchInLab({ faults: HANGING_LOCKS });

  await pressToggle('Internet');
  await advanceTime(REQUEST_TIMEOUT_MS - 1);

  expect(getToggle('Internet')).toBeBusy();
  expect(queryButton('Retry')).toBeNull();
});

test('a timeout says that the command may have run, and refreshes', async () => {
  const { server } = await launchInLab({ faults: HANGING_LOCKS });
  await pressToggle('Internet');
  await advanceTime(REQUEST_TIMEOUT_MS - 1);
  server.clearRequests();

  await advanceTime(1);

  expect(getAlert('The server didn’t answer')).toHaveTextContent(/may still have run/);
  expect(getPollCount(server)).toBe(1);
});

test('a command that timed out is not resent automatically', async () => {
  const { server } = await launchInLab({ faults: HANGING_LOCKS });
  await pressToggle('Internet');
  server.resetFaults();

  await advanceTime(4 * REQUEST_TIMEOUT_MS);

  expect(getCommandBodies(server)).toEqual([BLOCK_INTERNET]);
});

test('Retry resends a command that timed out', async () => {
  const { server } = await launchInLab({ faults: HANGING_LOCKS });
  await pressToggle('Internet');
  await advanceTime(REQUEST_TIMEOUT_MS);
  server.resetFaults();

  await pressButton('Retry');

  expect(server.executedCommands).toEqual([{ roomId: ROOM_ID, ...BLOCK_INTERNET }]);
  expect(getToggle('Internet')).toBeChecked();
});

test('a command that ran without a response shows as done after the refresh', async () => {
  await launchInLab({ faults: { hangAfterExecuting: true, onlyCalls: ['locks'] } });

  await pressToggle('Internet');
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(getAlert('Internet blocked')).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeNull();
});

test('Retry of a restart that timed out asks, even while confirmPower is off', async () => {
  const { server } = await launchInLab({
    settings: { confirmPower: false },
    faults: { hang: true, onlyCalls: ['power'] },
  });
  await choosePowerAction('Restart');
  await advanceTime(REQUEST_TIMEOUT_MS);

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Restart 3 computers?' })).toBeOnTheScreen();
  expect(getCommandBodies(server)).toHaveLength(1);
});

test('a timeout is shown although a later command has replaced its notice', async () => {
  await launchInLab({ faults: { hang: true, onlyLocks: ['internet'] } });
  await pressToggle('Internet');
  await pressToggle('USB');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(getAlert('The server didn’t answer')).toHaveTextContent(/Block internet/);
});

test.each(['htmlError', 'malformedBody', 'redirect', 'serverError'])(
  'a command response with %s is not a success',
  async (fault) => {
    await launchInLab({ faults: { [fault]: true, onlyCalls: ['locks'] } });

    await pressToggle('Internet');

    expect(getAlert('Unexpected answer from the server')).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeOnTheScreen();
    expect(getToggle('Internet')).not.toBeChecked();
  },
);
