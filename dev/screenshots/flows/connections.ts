import { VIEWER_ACCOUNT } from '../../fakeServer/accounts';
import type { FlowContext } from '../flow';
import { PREVIEW_ORIGIN } from '../previewSession';

const LONG_LABEL = 'Berufsbildungszentrum Nord Verwaltung';

export async function addConnection(context: FlowContext): Promise<void> {
  const { t, server, certificate, pressButton, fillEditor, captureScreen } = context;
  await captureScreen('connections-empty', t('connections.empty.title'));
  await pressButton(t('connections.add'));
  await captureScreen('editor-empty', t('editor.introduction'));

  await fillEditor({ label: '', address: 'http://10.0.0.1', username: '', password: '' });
  await pressButton(t('editor.save'));
  await captureScreen('editor-invalid', t('editor.problems.insecureScheme'));

  await fillEditor({ password: 'wrong' });
  await pressButton(t('editor.save'));
  await captureScreen('editor-refused', t('errors.invalidCredentials.title'));

  await pressButton(t('common.back'));
  await captureScreen('editor-discard', t('editor.discard.title'));
  await pressButton(t('common.cancel'));

  certificate.isTrusted = false;
  await fillEditor();
  await pressButton(t('editor.save'));
  await captureScreen('editor-trust', t('certificate.untrustedCertificate.title'));

  server.setFaults({ hang: true });
  await pressButton(t('certificate.trust'));
  await captureScreen('editor-saving', t('editor.saving'));
}

export async function manageConnections(context: FlowContext): Promise<void> {
  const { t, pressButton, signIn, captureScreen } = context;
  await signIn();
  await pressButton(t('connections.switch'));
  await pressButton(t('connections.manage'));
  await signIn({
    label: LONG_LABEL,
    address: 'verwaltung.berufsbildungszentrum-nord.example:8443',
    ...VIEWER_ACCOUNT,
  });
  await pressButton(t('connections.switch'));
  await captureScreen('connections-switch', t('connections.manage'));
  await pressButton(t('connections.manage'));
  await captureScreen('connections-list', t('connections.default'));
  await pressButton(t('connections.options', { label: LONG_LABEL }));
  await captureScreen('connections-options', t('connections.makeDefault'));
  await pressButton(t('connections.delete'));
  await captureScreen('connections-delete', t('connections.confirmDelete.message'));
  await pressButton(t('common.cancel'));
  await pressButton(t('settings.title'));
  await captureScreen('settings', t('settings.excludeTeacher.title'));
}

export async function blockConnection(context: FlowContext): Promise<void> {
  const { t, page, server, certificate, pressButton, fillEditor, captureScreen } = context;
  certificate.isTrusted = false;
  await pressButton(t('connections.add'));
  await fillEditor();
  await pressButton(t('editor.save'));
  await pressButton(t('certificate.trust'));
  await page.getByRole('searchbox').waitFor();

  server.setFaults({ maintenanceExpired: true });
  await pressButton('Library');
  await captureScreen('blocked-maintenance', t('errors.maintenanceExpired.title'));
  server.setFaults({ maintenanceExpired: false, unsupportedInterface: true });
  await pressButton(t('connections.signInAgain'));
  await captureScreen('blocked-interface', t('connections.signInFailed'));

  server.resetFaults();
  certificate.fingerprint = [...certificate.fingerprint].reverse().join('');
  await pressButton(t('connections.signInAgain'));
  await captureScreen('blocked-certificate', t('errors.changedCertificate.message'));
  await pressButton(t('connections.edit'));
  await captureScreen('editor-edit', t('editor.introduction'));
  await fillEditor();
  await pressButton(t('editor.save'));
  await captureScreen('editor-changed-certificate', t('certificate.changedCertificate.title'));
  await pressButton(t('certificate.trust'));
  await page.getByRole('checkbox').first().waitFor();

  server.setPassword('teacher', 'changed');
  server.expireSessions();
  await page.clock.fastForward(10_000);
  await captureScreen('editor-sign-in-refused', t('editor.introduction'));
  await pressButton(t('common.back'));
  await captureScreen('blocked-sign-in', t('connections.chooseAnother'));
}

export async function failStartup({ t, page, captureScreen }: FlowContext): Promise<void> {
  await page.goto(`${PREVIEW_ORIGIN}/?unreadableDatabase`);
  await captureScreen('startup-error', t('startup.unreadableData.title'));
}
