import { act, screen } from '@testing-library/react-native';

import { launchInRoomPicker } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';
import { setAppState } from '../helpers/system';
import { launchInScanner } from './helpers';

async function openScanner(scannerState) {
  const { device } = await launchInRoomPicker();
  Object.assign(device.scanner, scannerState);
  await pressButton('Scan QR');
  return device.scanner;
}

test('the reason for camera access is displayed while the system asks', async () => {
  await openScanner({ permission: 'undetermined', promptAnswer: new Promise(() => {}) });

  expect(screen.getByText(/uses the camera only to read room codes/)).toBeVisible();
});

test('granting the permission starts the camera', async () => {
  const scanner = await openScanner({ permission: 'undetermined', promptAnswer: 'granted' });

  expect(scanner.cameraProps).not.toBeNull();
});

test('a refused permission is not requested again on return to the app', async () => {
  const scanner = await openScanner({ permission: 'undetermined', promptAnswer: 'denied' });

  await setAppState('background');
  await setAppState('active');

  expect(scanner.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Camera access is off')).toBeVisible();
});

test('"Open settings" opens the system settings', async () => {
  const scanner = await openScanner({ permission: 'denied' });

  await pressButton('Open settings');

  expect(scanner.openSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts on return from granting the permission in the settings', async () => {
  const scanner = await openScanner({ permission: 'denied' });
  await setAppState('background');
  scanner.permission = 'granted';

  await setAppState('active');

  expect(scanner.cameraProps).not.toBeNull();
});

test('"Choose manually" returns to the room list', async () => {
  await openScanner({ permission: 'denied' });

  await pressButton('Choose manually');

  expect(screen.getByRole('button', { name: /^Lab/ })).toBeVisible();
});

test('the torch button turns the torch on', async () => {
  const { device } = await launchInScanner();

  await pressButton('Turn torch on');

  expect(device.scanner.cameraProps.isTorchOn).toBe(true);
  expect(screen.getByRole('button', { name: 'Turn torch off' })).toBeVisible();
});

test('the camera is released in the background', async () => {
  const { device } = await launchInScanner();

  await setAppState('background');

  expect(device.scanner.cameraProps).toBeNull();
});

test('a camera that fails to start is reported', async () => {
  const { device } = await launchInScanner();

  await act(async () => device.scanner.cameraProps.onFailure());

  expect(screen.getByText('The camera didn’t start')).toBeVisible();
});

test('Retry starts a failed camera again', async () => {
  const { device } = await launchInScanner();
  await act(async () => device.scanner.cameraProps.onFailure());

  await pressButton('Retry');

  expect(device.scanner.cameraProps).not.toBeNull();
});
