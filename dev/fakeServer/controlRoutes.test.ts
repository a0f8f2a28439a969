import { TEACHER_ACCOUNT } from './accounts';
import { createControlRoutes } from './controlRoutes';
import { createFakeServer } from './createFakeServer';
import { createClient, signIn } from './testClient';

let server;
let routes;

beforeEach(() => {
  server = createFakeServer();
  routes = createControlRoutes(server, { replaceCertificate: async () => 'b'.repeat(64) });
});

function sendControl(method, path, body, remoteAddress = '127.0.0.1') {
  const bindings = { incoming: { socket: { remoteAddress, remoteFamily: 'IPv4' } } };
  return routes.request(path, { method, body: JSON.stringify(body) }, bindings);
}

test('sets and clears faults', async () => {
  await sendControl('POST', '/faults', { latencyMs: 20 });
  expect(await (await sendControl('GET', '/faults')).json()).toMatchObject({ latencyMs: 20 });

  await sendControl('DELETE', '/faults');
  expect(server.getFaults().latencyMs).toBe(0);
});

test('names a misspelt fault', async () => {
  const response = await sendControl('POST', '/faults', { hnag: true });

  expect(response.status).toBe(400);
  expect(await response.text()).toContain('hnag');
});

test('refuses a client that is not on loopback', async () => {
  const response = await sendControl('POST', '/faults', { hang: true }, '192.0.2.1');

  expect(response.status).toBe(403);
  expect(server.getFaults().hang).toBe(false);
});

test('expires sessions', async () => {
  const callApi = await signIn(server);

  await sendControl('DELETE', '/sessions');

  expect((await callApi('/rooms')).status).toBe(401);
});

test('changes a password', async () => {
  await sendControl('POST', '/password', { ...TEACHER_ACCOUNT, password: 'new' });

  expect((await createClient(server)('/session', TEACHER_ACCOUNT)).status).toBe(401);
});

test('replaces the certificate', async () => {
  const response = await sendControl('POST', '/certificate');

  expect(await response.json()).toEqual({ fingerprint: 'b'.repeat(64) });
});

test('sets a lock as another client', async () => {
  const body = { lock: 'screen', enabled: true, computerIds: ['PC 01'] };

  await sendControl('POST', '/rooms/library/locks', body);

  expect(server.getComputers('library')[0].locks.screen).toBe('on');
});

test('updates a computer', async () => {
  await sendControl('POST', '/rooms/library/computers/PC%2001', { online: false });

  expect(server.getComputers('library')[0].online).toBe(false);
});

test('removes a computer', async () => {
  await sendControl('DELETE', '/rooms/library/computers/PC%2001');

  expect(server.getComputers('library')).toHaveLength(7);
});

test('responds with 404 for a room that was removed', async () => {
  await sendControl('DELETE', '/rooms/library');

  expect((await sendControl('DELETE', '/rooms/library')).status).toBe(404);
});

test('generates a school and restores the seed', async () => {
  await sendControl('POST', '/school', { roomCount: 1, computerCount: 3 });
  expect(server.getComputers('Room 1')).toHaveLength(3);

  await sendControl('DELETE', '/school');
  expect(server.getComputers('lab-104')).toHaveLength(21);
});
