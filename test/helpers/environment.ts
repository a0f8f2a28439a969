import { createFakeServer, type FakeServerOptions } from '../../dev/fakeServer/createFakeServer';
import { createNumberedRoom } from '../../dev/fakeServer/school';
import { InProcessTransport } from '../fakes/InProcessTransport';
import { createDevice, launchApp, seedConnection, SERVER_HOST } from './device';
import { pressButton } from './interactions';

export const ROOM_NAME = 'Lab';
export const ROOM_ID = 'lab';
export const PUPIL_IDS = ['PC 01', 'PC 02', 'PC 03'];

/** A fresh phone and a server without sockets, on fake timers. The default room has four computers. */
export async function createEnvironment(options: FakeServerOptions = {}) {
  const rooms = [
    createNumberedRoom({ id: ROOM_ID, name: ROOM_NAME, pupilCount: PUPIL_IDS.length }),
  ];
  const server = createFakeServer({ rooms, ...options });
  const transport = new InProcessTransport();
  transport.addServer(SERVER_HOST, server);
  const device = await createDevice(transport);
  jest.useFakeTimers({
    now: new Date(2027, 0, 11, 10, 0),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  return { server, device };
}

export async function launchInRoomPicker(options: FakeServerOptions = {}) {
  const environment = await createEnvironment(options);
  const connection = await seedConnection(environment.device);
  await launchApp(environment.device);
  return { ...environment, connection };
}

/** Opens the first room; the server's request records start empty. */
export async function launchInRoom(options: FakeServerOptions = {}) {
  const environment = await launchInRoomPicker(options);
  await pressButton(options.rooms?.[0].name ?? ROOM_NAME);
  environment.server.clearRequests();
  return environment;
}
