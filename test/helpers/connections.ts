import { screen } from '@testing-library/react-native';

import type { Connection } from '@/domain/connection';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { createFakeServer, type FakeServer } from '../../dev/fakeServer/createFakeServer';
import { createNumberedRoom } from '../../dev/fakeServer/school';
import { type Device, launchApp, seedConnection, SERVER_HOST } from './device';
import { createEnvironment } from './environment';
import { pressButton, pressElement, typeText } from './interactions';

export const SECOND_HOST = 'server.annex.example';
export const SECOND_LABEL = 'Annex';
export const SECOND_ROOM_NAME = 'Studio';

export async function fillConnectionForm({
  label = 'School',
  address = SERVER_HOST,
  username = TEACHER_ACCOUNT.username,
  password = TEACHER_ACCOUNT.password,
} = {}) {
  await typeText('Label', label);
  await typeText('Server address', address);
  await typeText('User name', username);
  await typeText('Password', password);
}

export async function submitConnectionForm(values: Parameters<typeof fillConnectionForm>[0] = {}) {
  await fillConnectionForm(values);
  await pressButton('Test and save');
}

/** A fresh install, with the empty connection editor open. */
export async function launchInEditor() {
  const environment = await createEnvironment();
  await launchApp(environment.device);
  await pressButton('Add connection');
  return environment;
}

/** Serves SECOND_ROOM_NAME at SECOND_HOST. */
export function addSecondServer(device: Device) {
  const rooms = [createNumberedRoom({ name: SECOND_ROOM_NAME, pupilCount: 2 })];
  const server = createFakeServer({ rooms });
  device.transport.addServer(SECOND_HOST, server);
  return server;
}

/** In the room picker of the default connection "School"; SECOND_LABEL is saved as well. */
export async function launchWithTwoConnections(overrides: Partial<Connection> = {}) {
  const { server, device } = await createEnvironment();
  const secondServer = addSecondServer(device);
  const connection = await seedConnection(device, overrides);
  const secondConnection = await seedConnection(device, {
    label: SECOND_LABEL,
    host: SECOND_HOST,
    isDefault: false,
  });
  await launchApp(device);
  return { server, secondServer, device, connection, secondConnection };
}

export async function relaunchApp(device: Device) {
  screen.unmount();
  await launchApp(device);
}

/** From the room picker. */
export async function openConnectionsList() {
  await pressButton(/^Switch connection/);
  await pressButton('Manage connections');
}

/** From the room picker. */
export async function switchConnection(label: string) {
  await pressButton(/^Switch connection/);
  await pressElement(screen.getByRole('radio', { name: label }));
}

/** From the connections list. */
export async function chooseConnectionOption(label: string, option: string) {
  await pressButton(`Options for ${label}`);
  await pressButton(option);
}

/** From the room picker. */
export async function editConnection(label = 'School') {
  await openConnectionsList();
  await chooseConnectionOption(label, 'Edit connection');
}

/** From the room picker. */
export async function deleteConnection(label = 'School') {
  await openConnectionsList();
  await chooseConnectionOption(label, 'Delete connection');
  await pressButton('Delete');
}

export function getConnectionCard(label: string) {
  return screen.getByRole('button', { name: label });
}

/** The credentials of every sign-in that `server` received. */
export function getSignIns(server: FakeServer) {
  return server.requests.filter(({ path }) => path === '/api/v1/session').map(({ body }) => body);
}

export function readTable(device: Device, tableName: string) {
  return device.sql.getAllAsync(`SELECT * FROM ${tableName} ORDER BY rowid`);
}

export function getStoredPasswords(device: Device) {
  return [...device.secretStore.secrets.values()];
}

/** Matches `fingerprint` as the app shows it: upper-case bytes with white space between them. */
export function matchFingerprint(fingerprint: string) {
  return new RegExp(fingerprint.toUpperCase().match(/../g).join('\\s'));
}
