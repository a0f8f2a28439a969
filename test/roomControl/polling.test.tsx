import { screen } from '@testing-library/react-native';

import { createNumberedRoom } from '../../dev/fakeServer/school';
import { launchInRoom, PUPIL_IDS, ROOM_ID } from '../helpers/environment';
import { getTile, getToggle, pressButton, pressToggle } from '../helpers/interactions';
import {
  createLab,
  getPollCount,
  getTileLabels,
  launchInLab,
  POLL_INTERVAL_MS,
  REQUEST_TIMEOUT_MS,
} from '../helpers/roomControl';
import { setAppState } from '../helpers/system';
import { advanceTime } from '../helpers/time';

test('a change by another client shows at the poll after 10 s', async () => {
  const { server } = await launchInRoom();
  server.setLock(ROOM_ID, ['PC 02'], 'printer', true);

  await advanceTime(POLL_INTERVAL_MS);

  expect(getPollCount(server)).toBe(1);
  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, pupil.02, Printing blocked');
});

test('a command that is confirmed at once causes one immediate poll', async () => {
  const { server } = await launchInRoom();

  await pressToggle('Internet');
  await advanceTime(POLL_INTERVAL_MS - 1);

  expect(getPollCount(server)).toBe(1);
});

test.each([
  { elapsedMs: 999, pollCount: 1 },
  { elapsedMs: 1000, pollCount: 2 },
  { elapsedMs: 3000, pollCount: 3 },
  { elapsedMs: 7000, pollCount: 4 },
  { elapsedMs: 16_999, pollCount: 4 },
])(
  'an unconfirmed command has caused $pollCount polls after $elapsedMs ms',
  async ({ elapsedMs, pollCount }) => {
    const { server } = await launchInLab({ faults: { ignoringComputerIds: ['PC 01'] } });

    await pressToggle('Internet');
    await advanceTime(elapsedMs);

    expect(getPollCount(server)).toBe(pollCount);
  },
);

test('no poll starts while another is in flight', async () => {
  const { server } = await launchInRoom();
  server.setFaults({ hang: true });

  await advanceTime(POLL_INTERVAL_MS + REQUEST_TIMEOUT_MS - 1);

  expect(getPollCount(server)).toBe(1);
});

test('a response that was requested before a command does not overwrite its result', async () => {
  const { server } = await launchInRoom();
  server.setFaults({ latencyMs: 3000 });
  await advanceTime(POLL_INTERVAL_MS);
  server.resetFaults();

  await pressToggle('Internet');
  await advanceTime(3000);

  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Blocked');
});

test('a late response for another room does not replace the tiles', async () => {
  const library = createNumberedRoom({ name: 'Library', pupilCount: 1 });
  const { server } = await launchInRoom({ rooms: [createLab(), library] });
  server.setFaults({ latencyMs: 3000 });
  await advanceTime(POLL_INTERVAL_MS);
  server.resetFaults();

  await pressButton('Back');
  await pressButton('Library');
  await advanceTime(3000);

  expect(getTileLabels()).toHaveLength(2);
});

test('polling continues after a failed poll', async () => {
  const { server } = await launchInRoom();
  server.setFaults({ serverError: true });
  await advanceTime(POLL_INTERVAL_MS);
  server.resetFaults();

  await advanceTime(POLL_INTERVAL_MS);

  expect(getPollCount(server)).toBe(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('polling stops in the background', async () => {
  const { server } = await launchInRoom();

  await setAppState('background');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(getPollCount(server)).toBe(0);
});

test('polling resumes immediately in the foreground', async () => {
  const { server } = await launchInRoom();
  await setAppState('background');
  server.setLock(ROOM_ID, PUPIL_IDS, 'usb', true);

  await setAppState('active');

  expect(getToggle('USB')).toBeChecked();
});

test('after a long pause the summary says that the tiles are being updated', async () => {
  const { server } = await launchInRoom();
  await setAppState('background');
  await advanceTime(6 * POLL_INTERVAL_MS);
  server.setFaults({ latencyMs: 1000 });

  await setAppState('active');

  expect(screen.getByText('Updating…')).toBeOnTheScreen();
});

test('polling stops under another screen', async () => {
  const { server } = await launchInRoom();

  await pressButton('More options');
  await pressButton('Activity');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(getPollCount(server)).toBe(0);
});

test('polling resumes immediately when the other screen closes', async () => {
  const { server } = await launchInRoom();
  await pressButton('More options');
  await pressButton('Activity');

  await pressButton('Back');

  expect(getPollCount(server)).toBe(1);
});

test('a command response that arrives after leaving the room starts no poll', async () => {
  const { server } = await launchInLab({ faults: { latencyMs: 500, onlyCalls: ['locks'] } });
  await pressToggle('Internet');

  await pressButton('Back');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(getPollCount(server)).toBe(0);
});
