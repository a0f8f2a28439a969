import { ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, getToggle, pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import {
  createLab,
  getAlert,
  getCommandBodies,
  launchInLab,
  POLL_INTERVAL_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const MARKED_LABEL = 'PC 02, pupil.02, Didn’t respond';

async function blockInternetWithFailure() {
  const environment = await launchInLab({ faults: { failingComputerIds: ['PC 02'] } });
  await pressToggle('Internet');
  environment.server.resetFaults();
  environment.server.clearRequests();
  return environment;
}

test('the failed computer is marked and named', async () => {
  await blockInternetWithFailure();

  expect(getTile('PC 02')).toHaveAccessibleName(MARKED_LABEL);
  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Mixed · 2');
  expect(getAlert('Block internet: 2 of 3 done')).toHaveTextContent(/No response: PC 02/);
});

test('the mark and the notice persist across polls, and nothing is resent', async () => {
  const { server } = await blockInternetWithFailure();

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveAccessibleName(MARKED_LABEL);
  expect(getAlert(/No response: PC 02/)).toBeOnTheScreen();
  expect(getCommandBodies(server)).toEqual([]);
});

test('the mark persists when the room is reopened', async () => {
  await blockInternetWithFailure();

  await pressButton('Back');
  await pressButton(ROOM_NAME);

  expect(getTile('PC 02')).toHaveAccessibleName(MARKED_LABEL);
});

test('the mark ends when the state matches', async () => {
  const { server } = await blockInternetWithFailure();

  server.setLock(ROOM_ID, ['PC 02'], 'internet', true);
  await advanceTime(POLL_INTERVAL_MS);

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, pupil.02, Internet blocked');
});

test('the mark ends when a later command succeeds on that computer', async () => {
  await blockInternetWithFailure();

  await pressToggle('USB');

  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, pupil.02, USB blocked');
});

test('the mark persists when a later command goes to other computers', async () => {
  await blockInternetWithFailure();
  await selectTiles('PC 01');

  await pressToggle('USB');

  expect(getTile('PC 02')).toHaveAccessibleName(MARKED_LABEL);
});

test('Retry sends to the failed computer only, whatever is selected', async () => {
  const { server } = await blockInternetWithFailure();
  await selectTiles('PC 03');

  await pressButton('Retry');

  expect(getCommandBodies(server)).toEqual([
    { lock: 'internet', enabled: true, computerIds: ['PC 02'] },
  ]);
  expect(getAlert('Internet blocked')).toHaveTextContent(/3 computers/);
});

test('a failed computer that starts without the lock is not counted as locked', async () => {
  const { server } = await launchInLab({
    room: createLab({ 'PC 02': { online: false } }),
    faults: { failingComputerIds: ['PC 02'] },
  });
  await pressToggle('Screen');

  server.updateComputer(ROOM_ID, 'PC 02', { online: true });
  await advanceTime(POLL_INTERVAL_MS);

  expect(getAlert('Screen locked')).toHaveTextContent('Screen locked2 computers');
  expect(getAlert('Lock missing on 1 computer')).toBeOnTheScreen();
});

describe('a computer that accepts a lock without applying it', () => {
  const faults = { ignoringComputerIds: ['PC 02'] };
  const FOLLOW_UP_DURATION_MS = 1000 + 2000 + 4000;

  test('stays pending during the follow-up polls', async () => {
    await launchInLab({ faults });

    await pressToggle('Internet');
    await advanceTime(FOLLOW_UP_DURATION_MS);

    expect(getTile('PC 02')).toBeBusy();
  });

  test('is marked at the next regular poll', async () => {
    await launchInLab({ faults });

    await pressToggle('Internet');
    await advanceTime(FOLLOW_UP_DURATION_MS + POLL_INTERVAL_MS);

    expect(getTile('PC 02')).toHaveAccessibleName('PC 02, pupil.02, Unconfirmed');
    expect(getAlert('Block internet: 2 of 3 done')).toHaveTextContent(/PC 02/);
  });
});
