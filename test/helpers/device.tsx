import { randomUUID } from 'node:crypto';

import { render } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { App } from '@/App';
import type { Connection } from '@/domain/connection';
import { writeConnection } from '@/lib/database/connectionRepository';
import { createDatabase } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrations';
import type { HttpTransport } from '@/lib/device/httpTransport';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { createFakeExports } from '../fakes/fakeExports';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeScanner } from '../fakes/FakeScanner';
import { FakeSecretStore } from '../fakes/FakeSecretStore';
import { SqlJsConnection } from '../fakes/SqlJsConnection';
import { flushUpdates } from './time';

export const SERVER_HOST = 'server.school.example';

const sqlJs = initSqlJs();

/** One phone: the app's services, whose storage outlasts a launch. */
export async function createDevice<Transport extends HttpTransport>(transport: Transport) {
  const sql = new SqlJsConnection(new (await sqlJs).Database());
  return {
    transport,
    sql,
    openDatabase: async () => sql,
    secretStore: new FakeSecretStore(),
    networkMonitor: new FakeNetworkMonitor(),
    scanner: new FakeScanner(),
    ...createFakeExports(),
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Stores a connection as an earlier launch would have. It is the default unless overridden. */
export async function seedConnection(
  device: Device,
  {
    password = TEACHER_ACCOUNT.password,
    ...overrides
  }: Partial<Connection> & { password?: string } = {},
) {
  const connection: Connection = {
    id: randomUUID(),
    label: 'School',
    host: SERVER_HOST,
    port: null,
    username: TEACHER_ACCOUNT.username,
    secretKey: randomUUID(),
    certificateFingerprint: null,
    isDefault: true,
    createdAt: Date.now(),
    lastUsedAt: null,
    lastServerRoomId: null,
    ...overrides,
  };
  await migrateDatabase(device.sql);
  await writeConnection(createDatabase(device.sql), connection);
  await device.secretStore.writeSecret(connection.secretKey, password);
  return connection;
}

export async function launchApp(device: Device) {
  const app = render(<App services={device} />);
  await flushUpdates();
  return app;
}
