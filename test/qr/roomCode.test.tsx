import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RENDER_TIMEOUT_MS } from '@/screens/roomCode/usePngRenderer';

import { createNumberedRoom } from '../../dev/fakeServer/school';
import { fakeSvgModule } from '../fakes/fakeSvgModule';
import { pressButton } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';
import { createCodeText, decodeRenderedCode, launchInRoomCode } from './helpers';

const PNG_URI = 'file:///cache/Raumpult-QR-Lab.png';

function launchWithRoom(identity) {
  return launchInRoomCode({ rooms: [createNumberedRoom({ ...identity, pupilCount: 1 })] });
}

test('the code holds the payload and nothing else', async () => {
  await launchInRoomCode();

  expect(decodeRenderedCode('QR code for Lab')).toBe(createCodeText());
});

test('the PNG is requested with 1024 pixels a side', async () => {
  await launchInRoomCode();

  await pressButton('Share');

  const [, size] = fakeSvgModule.toDataURL.mock.lastCall;
  const expectedLength = Platform.select({ ios: 1024 / PixelRatio.get(), android: 1024 });
  expect(size).toEqual({ width: expectedLength, height: expectedLength });
});

test('the source view has the size of the PNG, which iOS needs', async () => {
  await launchInRoomCode();

  const sourceCode = screen.UNSAFE_getAllByType(QRCode).find(({ props }) => props.getRef);

  expect(sourceCode.props.size * PixelRatio.get()).toBeGreaterThanOrEqual(1024);
});

test('Share hands the PNG to the share sheet', async () => {
  const { device } = await launchInRoomCode();

  await pressButton('Share');

  expect(device.shareSheet.shareFile.mock.calls).toEqual([[PNG_URI, 'image/png']]);
});

test('Print prints the room’s door sign', async () => {
  const { device } = await launchInRoomCode();

  await pressButton('Print');

  const [uri] = device.printer.printPdf.mock.lastCall;
  expect(device.files.get(uri).match(/(?<=<h1[^>]*>)[^<]+/g)).toEqual(['Lab']);
});

test('the subject is the room name verbatim', async () => {
  const { device } = await launchWithRoom({ id: 'lab', name: 'Übung <b>"1/2"</b> 🤖' });

  await pressButton('Send by e-mail');

  expect(device.mailComposer.composeMail.mock.lastCall[0].subject).toBe('Übung <b>"1/2"</b> 🤖');
});

test('a missing mail account is reported', async () => {
  const { device } = await launchInRoomCode();
  device.mailComposer.isAvailable.mockResolvedValue(false);

  await pressButton('Send by e-mail');

  expect(screen.getByText('No e-mail account')).toBeVisible();
  expect(device.mailComposer.composeMail).not.toHaveBeenCalled();
});

test('without a mail account, "Share instead" shares the PNG', async () => {
  const { device } = await launchInRoomCode();
  device.mailComposer.isAvailable.mockResolvedValue(false);
  await pressButton('Send by e-mail');

  await pressButton('Share instead');

  expect(device.shareSheet.shareFile.mock.calls).toEqual([[PNG_URI, 'image/png']]);
});

describe.each([
  ['mailComposer', 'composeMail', 'Send by e-mail', 'The e-mail couldn’t be created'],
  ['fileCache', 'writePng', 'Share', 'Sharing didn’t work'],
  ['shareSheet', 'shareFile', 'Share', 'Sharing didn’t work'],
  ['printer', 'createPdf', 'Print', 'Printing didn’t work'],
  ['printer', 'printPdf', 'Print', 'Printing didn’t work'],
])('when %s.%s fails', (service, method, buttonName, expectedTitle) => {
  test('the failure is reported', async () => {
    const { device } = await launchInRoomCode();
    device[service][method].mockRejectedValueOnce(new Error('Simulated failure'));

    await pressButton(buttonName);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('a second attempt succeeds', async () => {
    const { device } = await launchInRoomCode();
    device[service][method].mockRejectedValueOnce(new Error('Simulated failure'));
    await pressButton(buttonName);

    await pressButton(buttonName);

    expect(device[service][method]).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(expectedTitle)).toBeNull();
  });
});

test.each([
  ['never calls back', () => {}],
  ['calls back without data', (_viewTag, _size, callback) => callback()],
])('the export fails if toDataURL %s', async (_description, implementation) => {
  await launchInRoomCode();
  fakeSvgModule.toDataURL.mockImplementationOnce(implementation);
  await pressButton('Share');

  await advanceTime(RENDER_TIMEOUT_MS);

  expect(screen.getByText('Sharing didn’t work')).toBeVisible();
});

test('no other export starts while the composer is open', async () => {
  const { device } = await launchInRoomCode();
  device.mailComposer.composeMail.mockReturnValue(new Promise(() => {}));
  await pressButton('Send by e-mail');

  await pressButton('Share');

  expect(device.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('a room id that exceeds the payload limit is refused', async () => {
  await launchWithRoom({ id: 'x'.repeat(2048), name: 'Lab' });

  expect(screen.getByText('No code can be created')).toBeVisible();
});
