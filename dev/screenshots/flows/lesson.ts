import { type FlowContext, LAB, openRoom } from '../flow';

export async function runLesson(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, captureScreen } = context;
  await openRoom(context);
  await pressButton(t('room.presets'));
  await captureScreen('presets', t('room.presetKeepsWebFilter'));
  await pressButton(t('batches.exam.command'));
  await captureScreen('presets-applied', t('batches.exam.done'));

  server.setLock(LAB.id, ['PC 02'], 'usb', false);
  await page.clock.fastForward(20_000);
  await captureScreen('lost-lock', t('room.notice.lostLocks', { count: 1 }));

  await pressButton(t('room.menu'));
  await pressButton(t('batches.endLesson.command'));
  await captureScreen('end-lesson', t('room.endLesson.releaseOnly'));
  server.setFaults({ failingComputerIds: ['PC 04', 'PC 08'] });
  await pressButton(t('room.endLesson.logoff'));
  await pressButton(t('power.logoff.command'));
  await captureScreen('end-lesson-incomplete', t('room.endLesson.failed'));
  server.resetFaults();
  await pressButton(t('common.retry'));
  await pressButton(t('power.logoff.command'));
  await captureScreen('end-lesson-done', t('batches.endLesson.done'));
}

export async function shutDownAfterLesson(context: FlowContext): Promise<void> {
  const { t, pressButton, captureScreen } = context;
  await openRoom(context);
  await pressButton(t('room.menu'));
  await pressButton(t('batches.endLesson.command'));
  await pressButton(t('room.endLesson.shutdown'));
  await pressButton(t('power.shutdown.command'));
  await captureScreen('end-lesson-pending', t('room.endLesson.pending'));
  await pressButton(t('room.endLesson.backToRoom'));
  await captureScreen('power-shutting-down', t('power.shutdown.progress'));
}
