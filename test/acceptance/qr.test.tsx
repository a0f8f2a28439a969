import { screen } from '@testing-library/react-native';

import { PNG_BASE64 } from '../fakes/fakeSvgModule';
import { createDevice, launchApp, seedConnection } from '../helpers/device';
import { launchInRoomPicker, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { getTile, pressButton } from '../helpers/interactions';
import { decodeRenderedCode, launchInRoomCode, scanCode } from '../qr/helpers';

test('acceptance check 5: a code created on one device opens its room on another', async () => {
  const { server, device: firstDevice } = await launchInRoomCode();
  const codeText = decodeRenderedCode(`QR code for ${ROOM_NAME}`);
  screen.unmount();
  const secondDevice = await createDevice(firstDevice.transport);
  await seedConnection(secondDevice, { label: 'Second phone' });
  await launchApp(secondDevice);
  await pressButton('Scan QR');
  server.clearRequests();

  await scanCode(secondDevice, codeText);

  expect(screen.getByRole('heading', { name: ROOM_NAME })).toBeVisible();
  expect(screen.getByText('Second phone')).toBeVisible();
  expect(getTile('PC 01')).toBeVisible();
  expect(server.requests.at(-1).path).toContain(`/rooms/${ROOM_ID}/computers`);
});

test('acceptance check 6: the mail has the PNG attached and the room name as subject', async () => {
  const { device } = await launchInRoomCode();

  await pressButton('Send by e-mail');

  const attachmentUri = 'file:///cache/Raumpult-QR-Lab.png';
  expect(device.mailComposer.composeMail.mock.calls).toEqual([
    [expect.objectContaining({ subject: ROOM_NAME, attachmentUri })],
  ]);
  expect(device.files.get(attachmentUri)).toBe(PNG_BASE64);
});

test('acceptance check 7: a denied camera shows an explanation and the manual choice', async () => {
  const { device } = await launchInRoomPicker();
  device.scanner.permission = 'denied';

  await pressButton('Scan QR');

  expect(screen.getByText(/needs the camera to read room codes/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose manually' })).toBeVisible();
  expect(device.scanner.cameraProps).toBeNull();
});
