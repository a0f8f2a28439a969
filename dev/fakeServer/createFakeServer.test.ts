import { TEACHER_ACCOUNT, VIEWER_ACCOUNT } from './accounts';
import { createFakeServer } from './createFakeServer';
import { createNumberedRoom, generateSchool } from './school';
import { createClient, signIn } from './testClient';

const LOCK_BODY = { lock: 'usb', enabled: true, computerIds: ['PC 01'] };

let server;
let callApi;

beforeEach(async () => {
  server = createFakeServer({ rooms: [createNumberedRoom({ name: 'lab', pupilCount: 2 })] });
  callApi = await signIn(server);
  server.clearRequests();
});

async function getErrorCode(pendingResponse) {
  return (await (await pendingResponse).json()).error.code;
}

async function fetchComputers(client = callApi) {
  return (await (await client('/rooms/lab/computers')).json()).computers;
}

describe('sessions', () => {
  test('a request without a token is refused', async () => {
    expect(await getErrorCode(createClient(server)('/rooms'))).toBe('session_expired');
  });

  test('a new sign-in works after expireSessions', async () => {
    server.expireSessions();

    const newClient = await signIn(server);

    expect(await getErrorCode(callApi('/rooms'))).toBe('session_expired');
    expect((await newClient('/rooms')).status).toBe(200);
  });

  test('setPassword replaces the password', async () => {
    server.setPassword(TEACHER_ACCOUNT.username, 'new');

    expect(await getErrorCode(callApi('/session', TEACHER_ACCOUNT))).toBe('invalid_credentials');
    expect((await callApi('/session', { ...TEACHER_ACCOUNT, password: 'new' })).status).toBe(200);
  });

  test('a viewer cannot send commands', async () => {
    const viewerClient = await signIn(server, VIEWER_ACCOUNT);

    expect(await getErrorCode(viewerClient('/rooms/lab/locks', LOCK_BODY))).toBe('forbidden');
    expect(server.executedCommands).toEqual([]);
  });
});

describe('records', () => {
  test('hold an executed command and its request', async () => {
    await callApi('/rooms/lab/locks', LOCK_BODY);

    expect(server.requests).toEqual([
      { method: 'POST', path: '/api/v1/rooms/lab/locks', body: LOCK_BODY },
    ]);
    expect(server.executedCommands).toEqual([{ roomId: 'lab', ...LOCK_BODY }]);
  });

  test('hold a refused request with its encoded path', async () => {
    await callApi('/rooms/a%20b/computers');

    expect(server.requests).toEqual([
      { method: 'GET', path: '/api/v1/rooms/a%20b/computers', body: null },
    ]);
  });

  test('are emptied by clearRequests', async () => {
    await callApi('/rooms/lab/locks', LOCK_BODY);

    server.clearRequests();

    expect(server.requests).toEqual([]);
    expect(server.executedCommands).toEqual([]);
  });
});

describe('state', () => {
  test("one client sees another client's command", async () => {
    const viewerClient = await signIn(server, VIEWER_ACCOUNT);

    await callApi('/rooms/lab/locks', LOCK_BODY);

    const computers = await fetchComputers(viewerClient);
    expect(computers.map(({ locks }) => locks.usb)).toEqual(['off', 'on', 'off']);
  });

  test('servers with the same rooms share no state', () => {
    createFakeServer().setLock('lab-104', ['Teacher'], 'usb', true);

    expect(createFakeServer().getComputers('lab-104')[0].locks.usb).toBe('off');
  });

  test('the API returns computers in reverse order', async () => {
    const computers = await fetchComputers();

    expect(computers.map(({ name }) => name)).toEqual(['PC 02', 'PC 01', 'Teacher']);
  });

  test('setRooms replaces the rooms', async () => {
    server.setRooms(generateSchool({ roomCount: 2, computerCount: 5 }));

    expect((await (await callApi('/rooms')).json()).rooms).toEqual([
      { id: 'Room 1', name: 'Room 1', building: 'Building 1', computerCount: 5 },
      { id: 'Room 2', name: 'Room 2', building: 'Building 1', computerCount: 5 },
    ]);
  });

  test('a control method throws for an unknown id', () => {
    expect(() => server.updateComputer('lab', 'PC 99', {})).toThrow('Unknown computerId "PC 99"');
  });
});

test('an unknown API path is an unsupported interface', async () => {
  expect(await getErrorCode(server.app.request('/api/v2/rooms'))).toBe('unsupported_interface');
});
