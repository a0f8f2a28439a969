import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import initSqlJs from 'sql.js';

import { FakeSecretStore } from '../../../test/fakes/FakeSecretStore';
import { SqlJsConnection } from '../../../test/fakes/SqlJsConnection';
import { readLogEntries } from './actionLogRepository';
import { deleteConnection, readConnections } from './connectionRepository';
import { createDatabase } from './database';
import { migrateDatabase, SchemaVersionError } from './migrations';
import { purgeObsoleteSecrets } from './obsoleteSecretRepository';
import { readRoomList } from './roomRepository';
import { readSettings } from './settingsRepository';

const VERSION_1_PATH = join(__dirname, '../../../test/fixtures/databaseVersion1.sql');

async function createSqlConnection(script = '') {
  const sql = new SqlJsConnection(new (await initSqlJs()).Database());
  await sql.execAsync(script);
  return sql;
}

async function migrateVersion1() {
  const sql = await createSqlConnection(readFileSync(VERSION_1_PATH, 'utf8'));
  await migrateDatabase(sql);
  return createDatabase(sql);
}

async function readSchema(database) {
  const rows = await database.query(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

test('migrating a current database changes nothing', async () => {
  const sql = await createSqlConnection();
  await migrateDatabase(sql);
  const fileContent = sql.exportText();

  await migrateDatabase(sql);

  expect(sql.exportText()).toBe(fileContent);
});

test('a migration that fails leaves the previous version', async () => {
  const sql = await createSqlConnection();
  sql.failingStatements = /COMMIT/;

  await expect(migrateDatabase(sql)).rejects.toThrow('disk is full');

  expect(await sql.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  expect(await sql.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a later schema version is refused', async () => {
  const sql = await createSqlConnection('PRAGMA user_version = 1000');

  await expect(migrateDatabase(sql)).rejects.toThrow(SchemaVersionError);
});

describe('a version 1 database', () => {
  test('gets the schema of a fresh install', async () => {
    const freshSql = await createSqlConnection();
    await migrateDatabase(freshSql);

    const database = await migrateVersion1();

    expect(await readSchema(database)).toEqual(await readSchema(createDatabase(freshSql)));
  });

  test('keeps its connections', async () => {
    expect(await readConnections(await migrateVersion1())).toMatchObject([
      {
        id: 'c1',
        label: 'Gymnasium Süd',
        host: 'server.school.example',
        port: null,
        username: 'teacher',
        secretKey: 'password.k1',
        certificateFingerprint: null,
        isDefault: false,
        createdAt: 1790000000000,
        lastUsedAt: null,
        lastServerRoomId: null,
      },
      {
        id: 'c2',
        label: 'Annex',
        host: '[fd00::1]',
        port: 8443,
        username: 'viewer',
        secretKey: 'password.k2',
        certificateFingerprint: 'a1'.repeat(32),
        isDefault: true,
        createdAt: 1790000001000,
        lastUsedAt: 1790000002000,
        lastServerRoomId: 'cn=Lab,ou=rooms',
      },
    ]);
  });

  test('keeps its rooms', async () => {
    expect(await readRoomList(await migrateVersion1(), 'c2')).toMatchObject({
      fetchedAt: 1790000003000,
      rooms: [
        {
          serverRoomId: 'cn=Lab,ou=rooms',
          name: 'Übungsraum',
          building: 'Südflügel',
          computerCount: 21,
        },
        { serverRoomId: 'cart', name: 'Laptop cart', building: null, computerCount: 0 },
      ],
    });
  });

  test('keeps its log entries, newest first', async () => {
    expect(await readLogEntries(await migrateVersion1())).toMatchObject([
      {
        id: 'e2',
        connectionId: 'c1',
        roomName: 'Library',
        scope: 'selection',
        targetCount: 2,
        action: { type: 'power', power: 'wake' },
        result: 'failed',
        failedNames: [],
        skippedCount: 1,
        alreadyOnCount: 3,
        errorKind: 'timeout',
        at: 1790000005000,
      },
      {
        id: 'e1',
        connectionId: 'c2',
        roomName: 'Übungsraum',
        scope: 'room',
        targetCount: 20,
        action: { type: 'lock', lock: 'internet', enabled: true },
        result: 'partial',
        failedNames: ['PC 07'],
        skippedCount: 0,
        alreadyOnCount: 0,
        errorKind: null,
        at: 1790000004000,
      },
    ]);
  });

  test('keeps its settings', async () => {
    expect(await readSettings(await migrateVersion1())).toMatchObject({
      language: 'de',
      excludeTeacher: false,
      confirmPower: false,
    });
  });

  test('still deletes its obsolete secret', async () => {
    const secretStore = new FakeSecretStore();
    await secretStore.writeSecret('password.k0', 'obsolete');
    await secretStore.writeSecret('password.k1', 'current');

    await purgeObsoleteSecrets(await migrateVersion1(), secretStore);

    expect([...secretStore.secrets.values()]).toEqual(['current']);
  });

  test('still deletes a connection’s rooms and log entries with it', async () => {
    const database = await migrateVersion1();

    await deleteConnection(database, 'c2', 'c1');

    expect(await readRoomList(database, 'c2')).toBeNull();
    expect(await readLogEntries(database)).toMatchObject([{ id: 'e2' }]);
  });
});
