import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Ajv from 'ajv/dist/2020';
import { parse } from 'yaml';

import { LOCK_KINDS, POWER_ACTIONS } from '../../src/domain/computer';
import { TEACHER_ACCOUNT, VIEWER_ACCOUNT } from './accounts';
import { createFakeServer } from './createFakeServer';
import { SEED_SCHOOL } from './school';
import { signIn } from './testClient';

const contract = parse(readFileSync(join(process.cwd(), 'docs/openapi.yaml'), 'utf8'));
// Strict mode rejects the OpenAPI keywords around the schemas.
const ajv = new Ajv({ strict: false });

const REQUEST_BODIES = {
  '/session': TEACHER_ACCOUNT,
  '/rooms/{roomId}/locks': { lock: 'usb', enabled: true, computerIds: ['PC 01', 'missing'] },
  '/rooms/{roomId}/power': { action: 'wake', computerIds: ['PC 10'] },
};

const ARRANGE_BY_STATUS = {
  200: () => {},
  400: (server) => server.setFaults({ unsupportedInterface: true }),
  401: (server) => {
    server.expireSessions();
    server.setPassword(TEACHER_ACCOUNT.username, 'changed');
  },
  403: (server) => server.setFaults({ maintenanceExpired: true }),
  404: (server) => server.removeRoom('lab-104'),
  429: (server) => server.setFaults({ rateLimited: true }),
  500: (server) => server.setFaults({ serverError: true }),
};

function getOperation(path) {
  return contract.paths[path].get ?? contract.paths[path].post;
}

function getSchemaErrors({ content }, value) {
  ajv.validate({ ...content['application/json'].schema, components: contract.components }, value);
  return ajv.errors ?? [];
}

async function getResponseErrors(path, response) {
  const documented = getOperation(path).responses[response.status];
  const sharedName = documented.$ref?.split('/').pop();
  const resolved = contract.components.responses[sharedName] ?? documented;
  return getSchemaErrors(resolved, await response.json());
}

function expandPath(path, roomId = 'lab-104') {
  return path.replace('{roomId}', encodeURIComponent(roomId));
}

const documentedResponses = Object.keys(contract.paths).flatMap((path) =>
  Object.keys(getOperation(path).responses).map((status) => [path, Number(status)]),
);

test.each(documentedResponses)('%s responds with the documented %i', async (path, status) => {
  const server = createFakeServer();
  const callApi = await signIn(server);
  ARRANGE_BY_STATUS[status](server);

  const response = await callApi(expandPath(path), REQUEST_BODIES[path]);

  expect(response.status).toBe(status);
  expect(response.headers.get('Content-Type')).toContain('application/json');
  expect(await getResponseErrors(path, response)).toEqual([]);
});

test.each(SEED_SCHOOL)('the computers of room $id match the contract', async ({ id }) => {
  const path = '/rooms/{roomId}/computers';
  const callApi = await signIn(createFakeServer());

  const response = await callApi(expandPath(path, id));

  expect(response.status).toBe(200);
  expect(await getResponseErrors(path, response)).toEqual([]);
});

describe.each(Object.keys(REQUEST_BODIES))('%s', (path) => {
  test('documents the body that the fake accepts', () => {
    expect(getSchemaErrors(getOperation(path).requestBody, REQUEST_BODIES[path])).toEqual([]);
  });

  test('refuses a body that the contract forbids', async () => {
    const callApi = await signIn(createFakeServer());

    const response = await callApi(expandPath(path), {});

    expect(getSchemaErrors(getOperation(path).requestBody, {})).not.toEqual([]);
    expect(response.status).toBe(400);
    expect(await getResponseErrors(path, response)).toEqual([]);
  });
});

test.each(['/rooms/{roomId}/locks', '/rooms/{roomId}/power'])(
  '%s refuses a viewer with the documented 403',
  async (path) => {
    const callApi = await signIn(createFakeServer(), VIEWER_ACCOUNT);

    const response = await callApi(expandPath(path), REQUEST_BODIES[path]);

    expect(response.status).toBe(403);
    expect(await getResponseErrors(path, response)).toEqual([]);
  },
);

test('the fake serves exactly the documented paths', () => {
  const servedPaths = createFakeServer()
    .app.routes.filter(({ method }) => method !== 'ALL')
    .map(({ path }) => path.replace('/api/v1', '').replace(':roomId', '{roomId}'));

  expect(new Set(servedPaths)).toEqual(new Set(Object.keys(contract.paths)));
});

test("the contract lists the app's lock kinds and power actions", () => {
  expect(contract.components.schemas.LockKind.enum).toEqual(LOCK_KINDS);
  expect(contract.components.schemas.PowerAction.enum).toEqual(POWER_ACTIONS);
});
