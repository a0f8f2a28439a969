import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS } from '../helpers/environment';
import { getTile, getToggle, pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import {
  choosePreset,
  createLab,
  getAlert,
  getCommandBodies,
  getLockedIds,
  launchInLab,
  queryButton,
  REQUEST_TIMEOUT_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const ALL_LOCKS_ON = {
  locks: {
    internet: 'on',
    webFilter: 'on',
    intranet: 'on',
    printer: 'on',
    screen: 'on',
    input: 'on',
    usb: 'on',
  },
};
const EXAM_LOCKS = ['internet', 'intranet', 'printer', 'usb'];

function createBodies(locks, enabled, computerIds = PUPIL_IDS) {
  return locks.map((lock) => ({ lock, enabled, computerIds }));
}

test.each([
  { name: 'Attention', locks: /Screen.*Input/ },
  { name: 'Exam', locks: /Internet.*Intranet.*Printing.*USB/ },
  { name: 'Release all', locks: /Internet.*Intranet.*Printing.*Screen.*Input.*USB/ },
])('the row of $name shows its locks', async ({ name, locks }) => {
  await launchInRoom();

  await pressButton('Presets');

  expect(queryButton(name)).toHaveTextContent(locks);
  expect(queryButton(name)).not.toHaveTextContent(/Web filter/);
});

test('Exam takes two taps and blocks internet, intranet, printing and USB', async () => {
  const { server } = await launchInRoom();

  await pressButton('Presets');
  await pressButton('Exam');

  expect(getCommandBodies(server)).toEqual(createBodies(EXAM_LOCKS, true));
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  expect(getAlert('Exam is set up')).toHaveTextContent(/3 computers/);
});

test('Attention locks screen and input for the selection', async () => {
  const { server } = await launchInRoom();
  await selectTiles('PC 02');

  await choosePreset('Attention');

  expect(getCommandBodies(server)).toEqual(createBodies(['screen', 'input'], true, ['PC 02']));
  expect(getTile('PC 02')).toHaveAccessibleName('PC 02, pupil.02, Screen locked, Input locked');
});

test('Exam names the one lock that a computer does not get while it is off', async () => {
  await launchInLab({ room: createLab({ 'PC 03': { online: false } }) });

  await choosePreset('Exam');

  expect(getAlert('Exam is set up')).toHaveTextContent(/2 computers · 1 is off, with no USB lock/);
});

test('Release all keeps the web filter', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 01': ALL_LOCKS_ON }) });

  await choosePreset('Release all');

  expect(getLockedIds(server, 'webFilter')).toEqual(['PC 01']);
  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01, Web filter active');
});

test('the requests of a preset go out together', async () => {
  const { server } = await launchInLab({ faults: { hang: true, onlyCalls: ['locks'] } });

  await choosePreset('Exam');

  expect(getCommandBodies(server)).toHaveLength(4);
});

test('a preset sends nothing while one of its locks is in flight, and says why', async () => {
  const { server } = await launchInLab({ faults: { hang: true, onlyCalls: ['locks'] } });
  await pressToggle('USB');

  await choosePreset('Exam');

  expect(getCommandBodies(server)).toHaveLength(1);
  expect(getAlert('Nothing was sent')).toHaveTextContent(/still under way/);
});

describe('when one lock of a preset fails on one computer', () => {
  const faults = { failingComputerIds: ['PC 02'], onlyLocks: ['intranet'] };

  test('the computer stays marked although its other locks succeed', async () => {
    await launchInLab({ faults });

    await choosePreset('Exam');

    expect(getTile('PC 02')).toHaveTextContent(/Didn’t respond/);
    expect(getAlert('Exam: 2 of 3 done')).toHaveTextContent(/PC 02/);
  });

  test('Retry sends that lock to that computer', async () => {
    const { server } = await launchInLab({ faults });
    await choosePreset('Exam');
    server.resetFaults();
    server.clearRequests();

    await pressButton('Retry');

    expect(getCommandBodies(server)).toEqual(createBodies(['intranet'], true, ['PC 02']));
    expect(getAlert('Exam is set up')).toHaveTextContent(/3 computers/);
  });
});

test('a preset names the one request that failed', async () => {
  await launchInLab({ faults: { rateLimited: true, onlyLocks: ['usb'] } });

  await choosePreset('Exam');

  expect(getAlert('Too many attempts')).toHaveTextContent(/“Block USB” didn’t go through/);
  expect(getToggle('Internet')).toBeChecked();
});

test('Retry includes a failed request whose notice was dismissed before another failed', async () => {
  const { server, device } = await launchInLab();
  server.setFaults({ hang: true, onlyLocks: ['input'] });
  jest.spyOn(device.transport, 'sendRequest').mockResolvedValueOnce({ kind: 'connectionRefused' });
  await choosePreset('Attention');
  await pressButton('Dismiss');
  await advanceTime(REQUEST_TIMEOUT_MS);
  server.resetFaults();
  server.clearRequests();

  await pressButton('Retry');

  expect(getCommandBodies(server)).toEqual(createBodies(['screen', 'input'], true));
});
