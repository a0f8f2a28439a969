import { VIEWER_ACCOUNT } from '../../fakeServer/accounts';
import { generateSchool } from '../../fakeServer/school';
import type { StandInControls } from '../../standIns/standInControls';
import { type FlowContext, LAB, openRoom } from '../flow';
import { SERVER_ADDRESS } from '../previewSession';

function setStandIns({ page }: FlowContext, controls: Partial<StandInControls>): Promise<void> {
  return page.evaluate((changes) => void Object.assign(standIns, changes), controls);
}

async function scanCode({ page }: FlowContext, fields: object): Promise<void> {
  const payload = {
    t: 'room',
    v: 1,
    host: SERVER_ADDRESS,
    room: LAB.id,
    name: LAB.name,
    ...fields,
  };
  await page.waitForFunction(() => standIns.scanCode !== null);
  await page.evaluate((text) => standIns.scanCode?.(text), JSON.stringify(payload));
}

export async function openCamera(context: FlowContext): Promise<void> {
  const { t, pressButton, captureScreen } = context;
  for (const status of ['undetermined', 'denied', 'failed'] as const) {
    const cameraPermission = status === 'failed' ? 'granted' : status;
    await setStandIns(context, { cameraPermission, isCameraFailing: true });
    await pressButton(t('common.scanQr'));
    await captureScreen(`scanner-camera-${status}`, t(`scanner.camera.${status}.title`));
    await pressButton(t('scanner.chooseManually'));
  }
}

export async function scanCodes(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, signIn, captureScreen } = context;
  await signIn();
  await pressButton(t('common.scanQr'));
  await captureScreen('scanner', t('scanner.hint'));
  await scanCode(context, { t: 'other' });
  await captureScreen('scanner-not-room-code', t('scanner.notRoomCode.title'));
  await scanCode(context, { v: 2 });
  await captureScreen('scanner-newer-version', t('scanner.newerVersion.title'));
  await scanCode(context, { room: 'removed' });
  await captureScreen('scanner-room-not-found', t('errors.roomNotFound.title'));
  await scanCode(context, { host: 'verwaltung.other-school.example:8443' });
  await captureScreen('scanner-unknown-server', t('scanner.unknownServer.title'));
  await pressButton(t('common.cancel'));

  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await scanCode(context, {});
  await captureScreen('scanner-offline', t('errors.offline.message'));
  await page.context().setOffline(false);
  server.setFaults({ hang: true });
  await pressButton(t('common.retry'));
  await captureScreen('scanner-opening', t('scanner.opening'));
}

export async function chooseScannedConnection(context: FlowContext): Promise<void> {
  const { t, pressButton, signIn, captureScreen } = context;
  const logins = [
    { label: 'Default', address: 'other-school.example' },
    {},
    { label: 'IT', ...VIEWER_ACCOUNT },
  ];
  for (const login of logins) {
    await signIn(login);
    await pressButton(t('connections.switch'));
    await pressButton(t('connections.manage'));
  }
  await pressButton(t('common.scanQr'));
  await scanCode(context, {});
  await captureScreen('scanner-choose-connection', t('scanner.chooseConnection.title'));
}

export async function exportRoomCode(context: FlowContext): Promise<void> {
  const { t, pressButton, captureScreen } = context;
  await openRoom(context);
  await pressButton(t('room.menu'));
  await pressButton(t('room.roomCode'));
  await captureScreen('room-code', t('roomCode.hint'));
  await setStandIns(context, { hasMailAccount: false, isExportFailing: true });
  await pressButton(t('exporting.mail'));
  await captureScreen('room-code-no-mail', t('exporting.problems.noMailAccount.title'));
  await pressButton(t('exporting.print'));
  await captureScreen('room-code-print-failed', t('exporting.problems.print.title'));
}

export async function exportDoorSigns(context: FlowContext): Promise<void> {
  const { t, page, server, pressButton, signIn, captureScreen } = context;
  await signIn();
  await pressButton(t('rooms.doorSigns'));
  await captureScreen('door-signs', t('exporting.print'));
  await page.context().setOffline(true);
  await captureScreen('door-signs-offline', t('exporting.print'));
  await page.context().setOffline(false);

  server.setRooms(generateSchool({ roomCount: 1000, computerCount: 1 }));
  await pressButton(t('common.back'));
  await page.getByText('Building 1', { exact: true }).waitFor();
  await pressButton(t('rooms.doorSigns'));
  await pressButton(t('exporting.print'));
  await captureScreen('door-signs-progress', '1000');
}
