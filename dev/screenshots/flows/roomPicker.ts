import { type FlowContext, LAB, openRoom } from '../flow';

export async function browseRooms(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, captureScreen } = context;
  await openRoom(context);
  await pressButton(t('common.back'));
  await captureScreen('rooms', t('rooms.lastOpened'));

  await page.getByRole('searchbox').fill('sudflugel');
  await captureScreen('rooms-search', 'Südflügel');
  await page.getByRole('searchbox').fill('Aula');
  await captureScreen('rooms-no-match', t('rooms.noMatch.title'));
  await pressButton(t('rooms.clearSearch'));

  await page.context().setOffline(true);
  await captureScreen('rooms-offline', t('errors.offline.title'));
  server.setFaults({ htmlError: true });
  await page.context().setOffline(false);
  await captureScreen('rooms-stale', t('errors.unexpectedResponse.title'));

  await pressButton(t('log.title'));
  await captureScreen('log-empty', t('log.empty.title'));
}

export async function loadRooms(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, fillEditor, captureScreen } = context;
  server.setFaults({ hang: true, onlyCalls: ['rooms'] });
  await pressButton(t('connections.add'));
  await fillEditor();
  await pressButton(t('editor.save'));
  await captureScreen('rooms-loading', t('rooms.title'));
  await page.clock.fastForward(15_000);
  await captureScreen('rooms-error', t('errors.timeout.title'));

  server.resetFaults();
  server.setRooms([]);
  await pressButton(t('common.retry'));
  await captureScreen('rooms-empty', t('rooms.empty.message'));
}

export async function loadRoom(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, signIn, captureScreen } = context;
  await signIn();
  await pressButton('Workshop');
  await captureScreen('room-empty', t('room.empty.title'));
  await pressButton(t('common.back'));

  server.setFaults({ hang: true, onlyCalls: ['computers'] });
  await pressButton(LAB.name);
  await captureScreen('room-loading', t('room.updating'));
  await page.clock.fastForward(15_000);
  await captureScreen('room-error', t('errors.timeout.title'));

  server.resetFaults();
  server.removeRoom(LAB.id);
  await pressButton(t('common.retry'));
  await captureScreen('room-not-found', t('errors.roomNotFound.title'));
}
