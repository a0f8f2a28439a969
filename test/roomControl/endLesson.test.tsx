import { screen } from '@testing-library/react-native';

import { PUPIL_IDS, ROOM_ID } from '../helpers/environment';
import { getTile, pressButton, selectTiles, setOnline } from '../helpers/interactions';
import {
  chooseLessonEnd,
  createLab,
  getCommandBodies,
  getLockedIds,
  launchInLab,
  POLL_INTERVAL_MS,
  queryButton,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const LOCKED = { locks: { internet: 'on', webFilter: 'on', screen: 'on' } };
const room = createLab({ 'PC 01': LOCKED, 'PC 02': LOCKED });

test('End lesson releases every lock except the web filter, and reports it', async () => {
  const { server } = await launchInLab({ room });

  await chooseLessonEnd('Release only');

  expect(getCommandBodies(server)).toEqual(
    ['internet', 'intranet', 'printer', 'screen', 'input', 'usb'].map((lock) => ({
      lock,
      enabled: false,
      computerIds: PUPIL_IDS,
    })),
  );
  expect(screen.getByRole('heading', { name: 'Lesson ended' })).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 done')).toBeOnTheScreen();
});

test('End lesson applies to the room, whatever is selected', async () => {
  const { server } = await launchInLab({ room });
  await selectTiles('PC 01');

  await chooseLessonEnd('Release only');

  expect(getLockedIds(server, 'internet')).toEqual([]);
});

test('Done returns to the released room', async () => {
  await launchInLab({ room });
  await chooseLessonEnd('Release only');

  await pressButton('Done');

  expect(screen.queryByText('Lesson ended')).toBeNull();
  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01, Web filter active');
});

test.each([
  { choice: 'Release and log off', name: 'Log off', action: 'logoff' },
  { choice: 'Release and shut down', name: 'Shut down', action: 'shutdown' },
])('"$choice" runs after its confirmation', async ({ choice, name, action }) => {
  const { server } = await launchInLab({ room });
  await chooseLessonEnd(choice);

  await pressButton(name);
  await advanceTime(POLL_INTERVAL_MS);

  expect(getCommandBodies(server)).toContainEqual({ action, computerIds: PUPIL_IDS });
  expect(getLockedIds(server, 'internet')).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Lesson ended' })).toBeOnTheScreen();
});

test('cancelling the confirmation sends nothing, not even the release', async () => {
  const { server } = await launchInLab({ room });
  await chooseLessonEnd('Release and shut down');

  await pressButton('Cancel');

  expect(getCommandBodies(server)).toEqual([]);
});

test('the lesson has not ended before the server reports the released state', async () => {
  await launchInLab({ room, lockDelayMs: 2000 });

  await chooseLessonEnd('Release only');

  expect(screen.getByRole('heading', { name: 'Ending the lesson…' })).toBeOnTheScreen();
});

test('the report names a computer that keeps a lock', async () => {
  await launchInLab({ room, faults: { ignoringComputerIds: ['PC 02'] } });

  await chooseLessonEnd('Release only');
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(screen.getByRole('heading', { name: 'Not everything is done' })).toBeOnTheScreen();
  expect(screen.getByText('Not done: PC 02')).toBeOnTheScreen();
});

test('the report names the cause and the computers of a request that failed', async () => {
  await launchInLab({ room, faults: { serverError: true, onlyLocks: ['screen'] } });

  await chooseLessonEnd('Release only');

  expect(screen.getByText(/Unexpected answer from the server/)).toBeOnTheScreen();
  expect(screen.getByText(/Not done: PC 01, PC 02$/)).toBeOnTheScreen();
});

test('Retry releases only what is still locked', async () => {
  const { server } = await launchInLab({ room, faults: { failingComputerIds: ['PC 02'] } });
  await chooseLessonEnd('Release only');
  server.resetFaults();
  server.clearRequests();

  await pressButton('Retry');

  expect(getCommandBodies(server)).toEqual([
    { lock: 'internet', enabled: false, computerIds: ['PC 02'] },
    { lock: 'screen', enabled: false, computerIds: ['PC 02'] },
  ]);
  expect(screen.getByRole('heading', { name: 'Lesson ended' })).toBeOnTheScreen();
});

test('Retry of a failed shutdown asks again, for the failed computer', async () => {
  await launchInLab({ room, faults: { failingComputerIds: ['PC 02'], onlyCalls: ['power'] } });
  await chooseLessonEnd('Release and shut down');
  await pressButton('Shut down');

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Shut down 1 computer?' })).toBeOnTheScreen();
});

test('a lock that another client sets again is not reported as released', async () => {
  const { server } = await launchInLab({ room });
  await chooseLessonEnd('Release only');

  server.setLock(ROOM_ID, ['PC 02'], 'internet', true);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
  expect(screen.getByText('Not done: PC 02')).toBeOnTheScreen();
});

test('End lesson is disabled offline', async () => {
  const { device } = await launchInLab({ room });
  await setOnline(device, false);

  await pressButton('More options');

  expect(queryButton('End lesson')).toBeDisabled();
});
