import { screen } from '@testing-library/react-native';

import { buildDoorSignsHtml } from '@/lib/doorSignsHtml';

import { createNumberedRoom, generateSchool } from '../../dev/fakeServer/school';
import { launchApp } from '../helpers/device';
import { launchInRoomPicker } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

const PDF_URI = 'file:///cache/Raumpult-Door-signs-School.pdf';

async function launchInDoorSigns(roomCount: number) {
  const rooms = generateSchool({ roomCount, computerCount: 1 });
  const environment = await launchInRoomPicker({ rooms });
  await pressButton('Door signs');
  return environment;
}

function getRoomNames(html: string) {
  return html.match(/(?<=<h1[^>]*>)[^<]+/g);
}

test('the screen shows a preview and the room count', async () => {
  await launchInDoorSigns(3);

  expect(screen.getByRole('img', { name: 'Preview of the door sign for Room 1' })).toBeVisible();
  expect(screen.getByText('3 rooms')).toBeVisible();
});

test('Print prints one PDF with the rooms in list order', async () => {
  const { device } = await launchInDoorSigns(3);

  await pressButton('Print');

  expect(device.printer.printPdf.mock.calls).toEqual([[PDF_URI]]);
  expect(getRoomNames(device.files.get(PDF_URI))).toEqual(['Room 1', 'Room 2', 'Room 3']);
});

test('Share shares one PDF for 400 rooms', async () => {
  const { device } = await launchInDoorSigns(400);

  await pressButton('Share');
  await advanceTime(1000);

  expect(device.shareSheet.shareFile.mock.calls).toEqual([[PDF_URI, 'application/pdf']]);
  expect(getRoomNames(device.files.get(PDF_URI))).toHaveLength(400);
});

test('a long export yields to the event loop and shows its progress', async () => {
  await launchInDoorSigns(400);

  await pressButton('Print');

  expect(screen.getByText('Page 4 of 400…')).toBeVisible();
});

test('leaving the screen cancels the export', async () => {
  const { device } = await launchInDoorSigns(10);
  await pressButton('Print');

  await pressButton('Back');
  await advanceTime(1000);

  expect(device.printer.createPdf).not.toHaveBeenCalled();
});

test('offline, the signs come from the cached list, whose age is displayed', async () => {
  const { device } = await launchInDoorSigns(2);
  screen.unmount();
  device.networkMonitor.setOnline(false);
  await launchApp(device);
  await pressButton('Door signs');

  await pressButton('Print');

  expect(getRoomNames(device.files.get(PDF_URI))).toEqual(['Room 1', 'Room 2']);
  expect(screen.getByText(/^Last updated 10:00/)).toBeVisible();
});

test('a failed PDF is reported and leaves the room count displayed', async () => {
  const { device } = await launchInDoorSigns(2);
  device.printer.createPdf.mockRejectedValueOnce(new Error('Simulated failure'));

  await pressButton('Print');

  expect(screen.getByText('Printing didn’t work')).toBeVisible();
  expect(screen.getByText('2 rooms')).toBeVisible();
});

test('a room whose id exceeds the payload limit is reported as omitted', async () => {
  const rooms = [
    createNumberedRoom({ name: 'Lab', pupilCount: 1 }),
    createNumberedRoom({ id: 'x'.repeat(2048), name: 'Library', pupilCount: 1 }),
  ];
  await launchInRoomPicker({ rooms });

  await pressButton('Door signs');

  expect(screen.getByText('1 room')).toBeVisible();
  expect(screen.getByText(/^1 room gets no sign/)).toBeVisible();
});

test('server and user text is escaped in the HTML', async () => {
  const markup = '<img src="x">';
  const sign = { name: markup, building: markup, host: markup, payloadText: markup };

  const html = await buildDoorSignsHtml([sign], { language: 'en', title: markup, instruction: '' });

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=&#34;x&#34;&#62;/g)).toHaveLength(4);
});
