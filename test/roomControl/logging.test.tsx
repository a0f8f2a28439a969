import { screen } from '@testing-library/react-native';

import { VIEWER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { launchInRoom, ROOM_NAME } from '../helpers/environment';
import { pressButton, pressToggle, selectTiles } from '../helpers/interactions';
import {
  choosePowerAction,
  choosePreset,
  confirmPowerAction,
  createLab,
  getAlert,
  launchInLab,
  readStoredLog,
  REQUEST_TIMEOUT_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

test('a room command is logged with its time, room, scope, action and result', async () => {
  const { device } = await launchInRoom();

  await pressToggle('Internet');

  expect(await readStoredLog(device)).toMatchObject([
    {
      at: Date.now(),
      roomName: ROOM_NAME,
      scope: 'room',
      targetCount: 3,
      action: { type: 'lock', lock: 'internet', enabled: true },
      result: 'ok',
    },
  ]);
});

test('a power action for a selection is logged', async () => {
  const { device } = await launchInRoom();
  await selectTiles('PC 02');

  await confirmPowerAction('Log off');

  expect(await readStoredLog(device)).toMatchObject([
    { scope: 'selection', targetCount: 1, action: { type: 'power', power: 'logoff' } },
  ]);
});

test('a partial failure and its retry are logged separately', async () => {
  const { server, device } = await launchInLab({ faults: { failingComputerIds: ['PC 02'] } });
  await pressToggle('Internet');
  server.resetFaults();

  await pressButton('Retry');

  expect(await readStoredLog(device)).toMatchObject([
    { result: 'partial', targetCount: 3, failedNames: ['PC 02'] },
    { result: 'ok', targetCount: 1, scope: 'selection' },
  ]);
});

test('a forbidden command is logged as failed', async () => {
  const { device } = await launchInLab({ account: VIEWER_ACCOUNT });

  await pressToggle('Internet');

  expect(await readStoredLog(device)).toMatchObject([{ result: 'failed', errorKind: 'forbidden' }]);
});

test('a timeout is logged as failed, also after leaving the room', async () => {
  const { device } = await launchInLab({ faults: { hang: true, onlyCalls: ['locks'] } });
  await pressToggle('Internet');
  await pressButton('Back');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await readStoredLog(device)).toMatchObject([
    { result: 'failed', errorKind: 'timeout', roomName: ROOM_NAME },
  ]);
});

test('Wake logs the skipped and the already running computers', async () => {
  const { device } = await launchInLab({
    room: createLab({ 'PC 01': { online: false }, 'PC 02': { online: false, mac: null } }, 4),
  });

  await choosePowerAction('Wake');

  expect(await readStoredLog(device)).toMatchObject([
    { targetCount: 1, skippedCount: 1, alreadyOnCount: 2 },
  ]);
});

test('each request of a preset and of its undo is logged', async () => {
  const { device } = await launchInRoom();

  await choosePreset('Attention');
  await pressButton('Undo');

  expect(await readStoredLog(device)).toMatchObject([
    { action: { lock: 'screen', enabled: true } },
    { action: { lock: 'input', enabled: true } },
    { action: { lock: 'screen', enabled: false } },
    { action: { lock: 'input', enabled: false } },
  ]);
});

test('the database contains computer names but no user names', async () => {
  const { device } = await launchInLab({ faults: { failingComputerIds: ['PC 02'] } });

  await choosePreset('Exam');
  await confirmPowerAction('Log off');

  expect(device.sql.exportText()).toContain('PC 02');
  expect(device.sql.exportText()).not.toContain('pupil.');
});

describe('when the log cannot be written', () => {
  async function blockInternetWithFullDisk() {
    const { device } = await launchInRoom();
    device.sql.failingStatements = /INSERT INTO actionLog/;
    await pressToggle('Internet');
  }

  test('the command runs and the notice says so', async () => {
    await blockInternetWithFullDisk();

    expect(getAlert('Internet blocked')).toHaveTextContent(/Not saved in the activity log/);
  });

  test('the notice can be dismissed', async () => {
    await blockInternetWithFullDisk();

    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
