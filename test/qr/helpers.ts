import { act, screen } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { Path } from 'react-native-svg';

import type { FakeServerOptions } from '../../dev/fakeServer/createFakeServer';
import { type Device, SERVER_HOST } from '../helpers/device';
import { launchInRoom, launchInRoomPicker, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';

export function createCodeText(overrides = {}) {
  const payload = { t: 'room', v: 1, host: SERVER_HOST, room: ROOM_ID, name: ROOM_NAME };
  return JSON.stringify({ ...payload, ...overrides });
}

export async function launchInScanner() {
  const environment = await launchInRoomPicker();
  await pressButton('Scan QR');
  environment.server.clearRequests();
  return environment;
}

export async function launchInRoomCode(options: FakeServerOptions = {}) {
  const environment = await launchInRoom(options);
  await pressButton('More options');
  await pressButton(/^Room QR code/);
  return environment;
}

/** Reports all `texts` before React renders again, as a camera can. */
export async function scanCode(device: Device, ...texts: string[]) {
  await act(async () => texts.forEach((text) => device.scanner.cameraProps.onScan(text)));
}

/** Rasterises the SVG path of the code labelled `imageLabel`, and decodes it with jsQR. */
export function decodeRenderedCode(imageLabel: string) {
  const { d, strokeWidth } = screen.getByRole('img', { name: imageLabel }).findByType(Path).props;
  const imageSize = 600;
  const margin = 20;
  const moduleSize = 4;
  const convertToPixels = (length) => margin + Math.round(length / strokeWidth) * moduleSize;
  const pixels = new Uint8ClampedArray(imageSize * imageSize * 4).fill(255);

  // Each line of the path is a horizontal run of dark modules.
  for (const [, startX, centerY, endX] of d.matchAll(/M(\S+) (\S+) L(\S+)/g)) {
    const top = convertToPixels(centerY - strokeWidth / 2);
    for (let y = top; y < top + moduleSize; y++) {
      const [start, end] = [startX, endX].map((x) => (y * imageSize + convertToPixels(x)) * 4);
      pixels.fill(0, start, end);
    }
  }
  return jsQR(pixels, imageSize, imageSize).data;
}
