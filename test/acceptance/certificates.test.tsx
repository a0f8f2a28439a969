import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import {
  getSignIns,
  matchFingerprint,
  readTable,
  submitConnectionForm,
} from '../helpers/connections';
import { ROOM_NAME } from '../helpers/environment';
import {
  findAndPressButton,
  launchInEditorOverHttps,
  launchInRoomPickerOverHttps,
} from '../helpers/httpsEnvironment';
import { pressButton, typeText } from '../helpers/interactions';

async function openRoomAfterCertificateChange() {
  const environment = await launchInRoomPickerOverHttps();
  const savedFingerprint = environment.listener.fingerprint;
  const newFingerprint = await environment.listener.replaceCertificate();
  environment.server.clearRequests();
  await pressButton(ROOM_NAME);
  await screen.findByText('The server’s certificate has changed');
  return { ...environment, savedFingerprint, newFingerprint };
}

test('an untrusted certificate shows its fingerprint before the server receives a request', async () => {
  const { server, listener, address } = await launchInEditorOverHttps();

  await submitConnectionForm({ address });

  expect(await screen.findByText(matchFingerprint(listener.fingerprint))).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('trusting the certificate pins its fingerprint and opens the rooms', async () => {
  const { server, device, listener, address } = await launchInEditorOverHttps();
  await submitConnectionForm({ address });

  await findAndPressButton('Trust and save');

  expect(await screen.findByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  expect(getSignIns(server)).toEqual([TEACHER_ACCOUNT]);
  expect(await readTable(device, 'connections')).toMatchObject([
    { certificateFingerprint: listener.fingerprint },
  ]);
});

test('a certificate that is replaced while the trust sheet is open gets no password', async () => {
  const { server, listener, address } = await launchInEditorOverHttps();
  await submitConnectionForm({ address });
  await screen.findByRole('button', { name: 'Trust and save' });
  const newFingerprint = await listener.replaceCertificate();

  await pressButton('Trust and save');

  expect(await screen.findByText(matchFingerprint(newFingerprint))).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a changed certificate stops all requests and shows both fingerprints', async () => {
  const { server, savedFingerprint, newFingerprint } = await openRoomAfterCertificateChange();

  expect(screen.getByText(matchFingerprint(newFingerprint))).toBeOnTheScreen();
  expect(screen.getByText(matchFingerprint(savedFingerprint))).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('accepting a changed certificate in the editor replaces the pin and resumes the room', async () => {
  const { server, device, newFingerprint } = await openRoomAfterCertificateChange();

  await pressButton('Edit connection');
  await typeText('Password', TEACHER_ACCOUNT.password);
  await pressButton('Test and save');
  await findAndPressButton('Trust and save');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(4);
  expect(getSignIns(server)).toEqual([TEACHER_ACCOUNT]);
  expect(await readTable(device, 'connections')).toMatchObject([
    { certificateFingerprint: newFingerprint },
  ]);
});
