// Exports room codes and door signs through the preview's screens, and decodes them with jsQR.
// Usage: tsx dev/screenshots/verifyRoomCodes.ts [exportDirectory]
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import jsQR from 'jsqr';
import type { Browser } from 'playwright-core';
import { PNG } from 'pngjs';

import { sortRooms } from '../../src/domain/naturalOrder';
import type { Room } from '../../src/domain/room';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { createNumberedRoom } from '../fakeServer/school';
import { launchChromium } from '../launchChromium';
import { openPreviewSession, type PreviewSession, SERVER_ADDRESS } from './previewSession';

const HOST = `${SERVER_ADDRESS}:8443`;
const MIN_PNG_WIDTH = 1024;
const QUIET_ZONE_MODULES = 4;
const ROOMS = sortRooms(
  [
    { serverRoomId: 'übungsraum', name: 'Übungsraum Französisch, Größe Ä' },
    { serverRoomId: 'cn="lab",ou=rooms', name: `Lab "A" & 'B' \\ „C“` },
    { serverRoomId: '<room>', name: '</h1><script>alert(1)</script> 1<2' },
    { serverRoomId: 'science/robotics', name: 'Physik/Chemie ../2' },
    { serverRoomId: '🤖', name: 'Robotik 🤖👩🏽‍🏫' },
    { serverRoomId: 'long', name: 'Multimedia- und Selbstlernzentrum '.repeat(8).trim() },
  ].map((room) => ({ ...room, building: 'Südflügel <Nord>', computerCount: 2 })),
);

/** Returns the file that pressing `buttonName` downloads. */
async function downloadExport(session: PreviewSession, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    session.page.waitForEvent('download'),
    session.pressButton(buttonName),
  ]);
  assert.match(download.suggestedFilename(), /^Raumpult-[\w.-]+$/);
  return readFileSync(await download.path());
}

/** The comparison is exact, so it also shows that the code holds no credentials. */
function verifyCode({ data, width, height }: PNG, room: Room): void {
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  assert.ok(code, `No dark-on-light code found for room "${room.name}"`);
  const expected = { t: 'room', v: 1, host: HOST, room: room.serverRoomId, name: room.name };
  assert.deepEqual(JSON.parse(code.data), expected);

  const { topLeftCorner, topRightCorner } = code.location;
  const moduleSize = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  assert.ok(topLeftCorner.x >= QUIET_ZONE_MODULES * moduleSize, 'The quiet zone is too narrow');
}

async function verifyPngExport(session: PreviewSession, room: Room): Promise<void> {
  const { t } = session;
  await session.pressButton(room.name);
  await session.pressButton(t('room.menu'));
  await session.pressButton(t('room.roomCode'));
  const png = PNG.sync.read(await downloadExport(session, t('exporting.mail')));
  assert.ok(png.width >= MIN_PNG_WIDTH, `The PNG's width is ${png.width} px`);
  verifyCode(png, room);
  await session.pressButton(t('common.back'));
  await session.pressButton(t('common.back'));
}

async function renderPdfPages(browser: Browser, html: string): Promise<PNG[]> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });

  const outputDirectory = mkdtempSync(join(tmpdir(), 'door-signs-'));
  try {
    execFileSync('pdftoppm', ['-png', '-r', '100', '-', join(outputDirectory, 'page')], {
      input: pdf,
    });
    return readdirSync(outputDirectory)
      .sort()
      .map((fileName) => PNG.sync.read(readFileSync(join(outputDirectory, fileName))));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

async function verifyDoorSigns(browser: Browser, session: PreviewSession): Promise<void> {
  await session.pressButton(session.t('rooms.doorSigns'));
  const html = await downloadExport(session, session.t('exporting.share'));
  const pages = await renderPdfPages(browser, html.toString());
  assert.equal(pages.length, ROOMS.length, 'Expected one page for each room');
  ROOMS.forEach((room, index) => verifyCode(pages[index] as PNG, room));
}

async function verifyRoomCodes(exportDirectory: string | undefined): Promise<void> {
  const rooms = ROOMS.map(({ serverRoomId, name, building }) =>
    createNumberedRoom({ id: serverRoomId, name, building: building ?? undefined, pupilCount: 1 }),
  );
  const browser = await launchChromium();
  try {
    const session = await openPreviewSession(browser, {
      server: createFakeServer({ rooms }),
      language: 'en',
      viewport: { width: 390, height: 844 },
      exportDirectory,
      hasRealClock: true,
    });
    await session.signIn({ address: HOST });
    for (const room of ROOMS) await verifyPngExport(session, room);
    await verifyDoorSigns(browser, session);
    assert.deepEqual(session.problems, []);
    console.log(`${ROOMS.length} PNG exports and door signs decode to their exact payloads.`);
  } finally {
    await browser.close();
  }
}

// An unhandled rejection prints the failed assertion and sets the exit code.
void verifyRoomCodes(process.argv[2]);
