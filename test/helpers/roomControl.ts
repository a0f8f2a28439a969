import { fireEvent, screen } from '@testing-library/react-native';

import { readLogEntries } from '@/lib/database/actionLogRepository';
import { createDatabase } from '@/lib/database/database';
import { writeSetting } from '@/lib/database/settingsRepository';

import { createComputer, createNumberedRoom, createRoom } from '../../dev/fakeServer/school';
import { launchApp, seedConnection } from './device';
import { createEnvironment, PUPIL_IDS, ROOM_ID, ROOM_NAME } from './environment';
import { pressButton } from './interactions';
import { flushUpdates } from './time';

export const POLL_INTERVAL_MS = 10_000;
export const REQUEST_TIMEOUT_MS = 15_000;

/** The default room, with `updates` by computer id applied to it. */
export function createLab(updates = {}, pupilCount = PUPIL_IDS.length) {
  const room = createNumberedRoom({ id: ROOM_ID, name: ROOM_NAME, pupilCount });
  const computers = room.computers.map((computer) =>
    createComputer({ ...computer, ...updates[computer.id] }),
  );
  return { ...room, computers };
}

export function createLabWith(...computers: Parameters<typeof createComputer>[0][]) {
  return createRoom({ id: ROOM_ID, name: ROOM_NAME, computers: computers.map(createComputer) });
}

/** Like launchInRoom, with stored `settings`, another `account` or `faults` from the start. */
export async function launchInLab({
  room = createLab(),
  settings = {},
  account = {},
  faults = {},
  ...delays
} = {}) {
  const { server, device } = await createEnvironment({ rooms: [room], ...delays });
  await seedConnection(device, account);
  for (const [name, value] of Object.entries(settings)) {
    await writeSetting(createDatabase(device.sql), name, value);
  }
  await launchApp(device);
  server.setFaults(faults);
  await pressButton(room.name);
  server.clearRequests();
  return { server, device };
}

/** The bodies of the lock and power requests that the server received, executed or not. */
export function getCommandBodies(server) {
  return server.requests
    .filter(({ path }) => /\/(locks|power)$/.test(path))
    .map(({ body }) => body);
}

export function getPollCount(server) {
  return server.requests.filter(({ path }) => path.endsWith('/computers')).length;
}

/** The ids of the computers on which the server has `lock` on. */
export function getLockedIds(server, lock: string) {
  return server
    .getComputers(ROOM_ID)
    .filter(({ locks }) => locks[lock] === 'on')
    .map(({ id }) => id);
}

/** From the database, oldest first. */
export async function readStoredLog(device) {
  return (await readLogEntries(createDatabase(device.sql))).reverse();
}

export function getTileLabels() {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function getAlert(text: string | RegExp) {
  return screen.getByRole('alert', { name: text });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function choosePowerAction(name: string) {
  await pressButton('Power');
  await pressButton(name);
}

/** Chooses the action and accepts its confirmation, whose button has the same name. */
export async function confirmPowerAction(name: string) {
  await choosePowerAction(name);
  await pressButton(name);
}

export async function choosePreset(name: string) {
  await pressButton('Presets');
  await pressButton(name);
}

export async function chooseLessonEnd(name: string) {
  await pressButton('More options');
  await pressButton('End lesson');
  await pressButton(name);
}

/** Runs the screen reader action that `element` offers under `label`. */
export async function runAccessibilityAction(element, label: string) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushUpdates();
}

/** Takes the computer through a power cycle between two polls, as a pupil can. */
export function rebootComputer(server, computerId: string) {
  server.updateComputer(ROOM_ID, computerId, { online: false });
  server.updateComputer(ROOM_ID, computerId, { online: true });
}
