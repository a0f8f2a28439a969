import { LOCK_KINDS } from '../../../src/domain/computer';
import { VIEWER_ACCOUNT } from '../../fakeServer/accounts';
import { type FlowContext, getTile, getToggle, LAB, LONG_PRESS, openRoom } from '../flow';

export async function lockComputers(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, captureScreen } = context;
  server.setLock(LAB.id, ['PC 02', 'PC 05'], 'usb', true);
  await openRoom(context);
  await captureScreen('room', t('room.selectAll'));
  await getToggle(context, 'internet').click();
  await captureScreen('room-locked', t('locks.internet.on.done'));

  for (const lock of LOCK_KINDS) server.setLock(LAB.id, ['PC 01'], lock, true);
  server.setFaults({ failingComputerIds: ['PC 03'] });
  for (const name of ['PC 01', 'PC 02', 'PC 03']) await getTile(context, name).click();
  await getToggle(context, 'screen').click();
  await captureScreen('room-partial-failure', t('room.tile.rejected'));
  await getTile(context, 'PC 03').click(LONG_PRESS);
  await captureScreen('room-details', t('room.details.lastFailure'));
  await page.keyboard.press('Escape');
  await getToggle(context, 'screen').click(LONG_PRESS);
  await captureScreen('room-lock-menu', t('locks.screen.off.command'));
  await page.keyboard.press('Escape');
  await pressButton(t('room.selectNone'));

  server.setFaults({ hang: true, onlyCalls: ['locks'] });
  await getToggle(context, 'printer').click();
  await captureScreen('room-pending', t('room.notice.waiting'));
  await page.clock.fastForward(15_000);
  await captureScreen('room-timeout', t('errors.timeout.title'));

  await pressButton(t('room.menu'));
  await captureScreen('room-menu', t('room.roomCode'));
  await pressButton(t('log.title'));
  await captureScreen('log', t('log.results.partial'));
  await pressButton(t('log.clear'));
  await captureScreen('log-clear', t('log.confirmClear.title'));
}

export async function loseServer(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, signIn, captureScreen } = context;
  await signIn(VIEWER_ACCOUNT);
  await pressButton(LAB.name);
  await getToggle(context, 'internet').click();
  await captureScreen('room-forbidden', t('errors.forbidden.title'));
  await pressButton(t('common.dismiss'));

  server.setFaults({ htmlError: true });
  await page.clock.fastForward(10_000);
  await captureScreen('room-stale', t('errors.unexpectedResponse.title'));
  await page.context().setOffline(true);
  await captureScreen('room-offline', t('errors.offline.title'));
}

export async function controlPower(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, captureScreen } = context;
  server.updateComputer(LAB.id, 'PC 02', { online: false });
  await openRoom(context);
  await pressButton(t('power.title'));
  await captureScreen('power-menu', t('power.shutdown.command'));
  await pressButton(t('power.shutdown.command'));
  await captureScreen('power-confirmation', t('room.confirm.message'));
  await pressButton(t('common.cancel'));

  await pressButton(t('power.title'));
  await pressButton(t('power.wake.command'));
  await captureScreen('power-starting', t('power.wake.progress'));
  await page.clock.fastForward(130_000);
  await captureScreen('power-not-started', t('room.tile.notStarted'));

  await getTile(context, 'PC 01').click();
  await pressButton(t('power.title'));
  await pressButton(t('power.wake.command'));
  await captureScreen('power-no-targets', t('room.notice.nothingSent'));
}

export async function showLargeRoom(context: FlowContext): Promise<void> {
  const { t, server, pressButton, captureScreen } = context;
  const pupilIds = server.getComputers('media-centre').map(({ id }) => id);
  server.setLock('media-centre', pupilIds.slice(2, 40), 'screen', true);
  await openRoom(context, 'Multimedia');
  await captureScreen('room-large', t('room.selectAll'));
  await pressButton(t('room.selectAll'));
  await captureScreen('room-large-selected', t('room.selectNone'));
  await pressButton(t('power.title'));
  await pressButton(t('power.restart.command'));
  await captureScreen('room-large-confirmation', t('room.confirm.message'));
  await pressButton(t('power.restart.command'));
  await captureScreen('power-restarting', t('power.restart.progress'));
}
