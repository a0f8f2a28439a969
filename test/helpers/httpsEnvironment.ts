import { cleanup, configure, screen } from '@testing-library/react-native';

import { createFakeServer, type FakeServerOptions } from '../../dev/fakeServer/createFakeServer';
import { type HttpsListener, listenHttps } from '../../dev/fakeServer/listen';
import { createNumberedRoom } from '../../dev/fakeServer/school';
import { NodeTlsTransport } from '../fakes/NodeTlsTransport';
import { createDevice, launchApp, seedConnection } from './device';
import { PUPIL_IDS, ROOM_ID, ROOM_NAME } from './environment';
import { pressElement } from './interactions';

// Importing this module prepares a test file for real sockets and real timers.

const LOOPBACK_HOST = '127.0.0.1';

const listeners: HttpsListener[] = [];

// An upper bound for a busy machine: a wait ends as soon as its condition holds.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Responses and timers arrive at any moment, so they cannot be wrapped in act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await Promise.all(listeners.splice(0).map((listener) => listener.close()));
});

/** Serves a fake server on a free loopback port until the test ends. */
export async function startHttpsServer(options: FakeServerOptions = {}) {
  const rooms = [
    createNumberedRoom({ id: ROOM_ID, name: ROOM_NAME, pupilCount: PUPIL_IDS.length }),
  ];
  const server = createFakeServer({ rooms, powerDelayMs: 0, ...options });
  const listener = await listenHttps(server);
  listeners.push(listener);
  return { server, listener, address: `${LOOPBACK_HOST}:${listener.port}` };
}

/** The fields of a connection that pins the current certificate of `listener`. */
export function getPinnedEndpoint({ port, fingerprint }: HttpsListener) {
  return { host: LOOPBACK_HOST, port, certificateFingerprint: fingerprint };
}

export async function findAndPressButton(name: string | RegExp) {
  await pressElement((await screen.findAllByRole('button', { name })).at(-1));
}

/** A fresh install, with the empty connection editor open. */
export async function launchInEditorOverHttps({ isCertificateTrusted = false } = {}) {
  const environment = await startHttpsServer();
  const trustedCertificates = isCertificateTrusted ? [environment.listener.certificatePem] : [];
  const device = await createDevice(new NodeTlsTransport({ trustedCertificates }));
  await launchApp(device);
  await findAndPressButton('Add connection');
  return { ...environment, device };
}

export async function launchInRoomPickerOverHttps(options: FakeServerOptions = {}) {
  const environment = await startHttpsServer(options);
  const device = await createDevice(new NodeTlsTransport());
  await seedConnection(device, getPinnedEndpoint(environment.listener));
  await launchApp(device);
  await screen.findByRole('button', { name: ROOM_NAME });
  return { ...environment, device };
}

async function openRoomOverHttps() {
  await findAndPressButton(ROOM_NAME);
  await screen.findAllByRole('checkbox');
}

export async function launchInRoomOverHttps(options: FakeServerOptions = {}) {
  const environment = await launchInRoomPickerOverHttps(options);
  await openRoomOverHttps();
  return environment;
}
